// The one kind of error that calls to the backend throw.
import { strFromU8 } from 'fflate';

const GATEWAY_STATUSES = [502, 503, 504];

/** `details` holds the further fields that some codes carry, such as `field` or `holder`. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
    this.isOffline = code === 'offline';
  }
}

export const offlineError = (status) =>
  new ApiError({ status, code: 'offline', message: 'The server cannot be reached' });

export const signedOutError = () =>
  new ApiError({ status: 401, code: 'signed_out', message: 'Sign in to do that' });

/** Whether the same call may succeed later. */
export const isTransient = (status = 0) => status === 0 || status === 429 || status >= 500;

// A download's error arrives as bytes, and a proxy's need not be JSON at all.
function errorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data?.error;
  try {
    return JSON.parse(strFromU8(new Uint8Array(data))).error;
  } catch {
    return undefined;
  }
}

export function fromAxiosError({ response }) {
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return offlineError(response?.status);
  }
  const { status } = response;
  const body = errorBody(response);
  return typeof body?.message === 'string'
    ? new ApiError({ ...body, status })
    : new ApiError({ status, code: 'unexpected', message: `The server answered ${status}` });
}
