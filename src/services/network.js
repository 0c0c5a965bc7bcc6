// Tells when the device gains or loses its network connection.
import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(listener) {
  // Left on, NetInfo would poll a third party. Only our own server's answers count.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
