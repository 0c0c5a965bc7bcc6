// A browser has no keychain, so the device key lives with the site's other data.
import { readDocument, removeDocument, writeDocument } from './documents';

const pathOf = (userId) => `device-keys/${userId}`;

export const readDeviceKey = (userId) => readDocument(pathOf(userId));

export const writeDeviceKey = (userId, key) => writeDocument(pathOf(userId), key);

export const removeDeviceKey = (userId) => removeDocument(pathOf(userId));
