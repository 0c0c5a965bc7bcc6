// Calls the backend as the signed-in user. The token lives here, in memory, and nowhere else.
import { signedOutError } from './apiError';
import { send } from './transport';

let session = null;

/** Without a `token`, the first call gets one with the device key. */
export function beginSession({ userId, deviceKey, token = null, onExpired }) {
  session = { userId, deviceKey, token, onExpired, renewal: null };
}

export function endSession() {
  session = null;
}

function expire(expired) {
  if (session !== expired) return;
  endSession();
  expired.onExpired();
}

// Calls that fail together share one renewal.
function renewToken(current, mayRetry) {
  const data = { deviceKey: current.deviceKey };
  current.renewal ??= send({ method: 'post', url: '/auth/signin', data, mayRetry })
    .then(({ token }) => {
      current.token = token;
    })
    .finally(() => {
      current.renewal = null;
    });
  return current.renewal;
}

async function sendAs(current, { retry = false, headers, ...config }) {
  const mayRetry = () => retry && session === current;
  const sendWith = (token) =>
    send({ ...config, mayRetry, headers: { ...headers, Authorization: `Bearer ${token}` } });

  const { token } = current;
  if (token) {
    try {
      return await sendWith(token);
    } catch (error) {
      if (error.status !== 401 || session !== current) throw error;
    }
  }
  if (current.token === token) await renewToken(current, mayRetry);
  return sendWith(current.token);
}

// Background work names its account as `scope`, so that it can never go on as the next user.
async function call({ scope, ...config }) {
  const current = session;
  if (!current || (scope && scope !== current.userId)) throw signedOutError();
  let body;
  try {
    body = await sendAs(current, config);
  } catch (error) {
    if (error.status === 401) expire(current);
    throw error;
  }
  if (session?.userId !== current.userId) throw signedOutError();
  return body;
}

const withoutBody = (method) => (url, options) => call({ method, url, ...options });
const withBody = (method) => (url, data, options) => call({ method, url, data, ...options });

/** Each resolves to the answer's body or throws an ApiError. `retry: true` allows three retries. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};
