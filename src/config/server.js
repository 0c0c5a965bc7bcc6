// Where the backend is, as seen from a phone.
import Constants from 'expo-constants';

/** SERVER_URL as set for the build, else the computer that Expo is serving the app from. */
export function getServerUrl() {
  const { extra, hostUri } = Constants.expoConfig;
  if (extra.serverUrl) return extra.serverUrl.replace(/\/+$/, '');
  if (!hostUri) throw new Error('This build has no server. Set SERVER_URL when building the app.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra.serverPort}`;
}
