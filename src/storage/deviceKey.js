// Keeps each account's device key in the phone's keychain, which no backup carries elsewhere.
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const entryName = (userId) => `device-key.${userId}`;

// Android cannot decrypt an entry that came back from a backup. That only means signing in again.
export const readDeviceKey = (userId) =>
  SecureStore.getItemAsync(entryName(userId), OPTIONS).catch(() => null);

export const writeDeviceKey = (userId, key) =>
  SecureStore.setItemAsync(entryName(userId), key, OPTIONS);

export const removeDeviceKey = (userId) => SecureStore.deleteItemAsync(entryName(userId), OPTIONS);
