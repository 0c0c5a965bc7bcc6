// Where a phone looks for the backend.
import Constants from 'expo-constants';
import { getServerUrl } from './server';

function urlWith({ hostUri, ...extra }) {
  Object.assign(Constants.expoConfig, { hostUri, extra: { serverPort: 3000, ...extra } });
  return getServerUrl();
}

test('it is on the computer that Expo serves the app from', () => {
  expect(urlWith({ hostUri: '192.168.1.20:8081' })).toBe('http://192.168.1.20:3000');
  expect(urlWith({ hostUri: 'studio.local:8081', serverPort: 80 })).toBe('http://studio.local:80');
});

test('the address set for the build comes first', () => {
  const settings = { hostUri: '192.168.1.20:8081', serverUrl: 'https://draw.example/' };
  expect(urlWith(settings)).toBe('https://draw.example');
});

test('a release build without an address says which setting it lacks', () => {
  expect(() => urlWith({})).toThrow('SERVER_URL');
});
