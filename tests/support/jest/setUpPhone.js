// Puts stand-ins where a phone has native code. The libraries' own JavaScript still runs.
require('react-native-gesture-handler/jestSetup');

global.requestIdleCallback = require('node:timers').setImmediate;

jest.mock('@shopify/react-native-skia', () => require('../phone/skia'));
jest.mock('react-native-worklets', () => require('../phone/worklets'));
// A path reaches a file that its package does not export.
jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  require('../phone/fileSystem'),
);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('../phone/secureStore'));
jest.mock('expo-crypto/build/ExpoCrypto', () => require('../phone/crypto'));
jest.mock('../../../node_modules/expo-constants/build/ExponentConstants', () =>
  require('../phone/constants'),
);
jest.mock('@react-native-community/netinfo', () => require('../phone/network'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock.tsx').default,
);
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`, () =>
    require('../phone/datePicker'),
  );
}
