// Carries one call to the backend, with its time limit and retries. It knows nothing of accounts.
import axios, { AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { getServerUrl } from '../config/server';
import { fromAxiosError, isTransient, offlineError } from './apiError';

const ANSWER_TIMEOUT_MS = 10000;
const TRANSFER_SILENCE_MS = 30000;
const RETRIES = 3;
const BACKOFF_UNIT_MS = 250;

let http = null;
let reportReach = () => {};

function getHttp() {
  if (!http) {
    http = axios.create();
    axiosRetry(http, {
      shouldResetTimeout: true,
      retryDelay: (attempt, error) => exponentialDelay(attempt, error, BACKOFF_UNIT_MS),
    });
  }
  return http;
}

// A big layer on a slow line may take minutes, so a transfer fails on silence and not on length.
async function transferUntilSilent(config) {
  const controller = new AbortController();
  let timer;
  const onProgress = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), TRANSFER_SILENCE_MS);
  };
  const watched = {
    ...config,
    timeout: 0,
    signal: controller.signal,
    onUploadProgress: onProgress,
    onDownloadProgress: onProgress,
  };
  onProgress();
  try {
    return await axios.getAdapter(axios.defaults.adapter, watched)(watched);
  } catch (error) {
    throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config, null, error.response);
  } finally {
    clearTimeout(timer);
  }
}

/** Tells `listener` after each call whether the server could be reached. */
export function watchReach(listener) {
  reportReach = listener;
}

/** `mayRetry` is asked before each of up to three retries. `isTransfer` is for media. */
export async function send({ mayRetry = () => false, isTransfer = false, ...config }) {
  const baseURL = getServerUrl();
  let response;
  try {
    response = await getHttp().request({
      baseURL,
      timeout: ANSWER_TIMEOUT_MS,
      ...(isTransfer && { adapter: transferUntilSilent }),
      'axios-retry': {
        retries: RETRIES,
        retryCondition: (error) => mayRetry() && isTransient(error.response?.status),
      },
      ...config,
    });
  } catch (cause) {
    const error = fromAxiosError(cause);
    reportReach(!error.isOffline);
    throw error;
  }
  // A hotel's Wi-Fi answers every call with its own page, which must not pass for success.
  const isForeign = /html/.test(response.headers['content-type'] ?? '');
  reportReach(!isForeign);
  if (isForeign) throw offlineError();
  return response.data;
}
