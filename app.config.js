// What Expo needs to build the app. SERVER_URL points a release build at its backend.
const { version, description } = require('./package.json');

const APP_ID = 'org.socialdrawing.app';
const CAMERA_REASON = 'Social Drawing uses the camera to take the selfie that you draw over.';
const PHOTOS_REASON =
  'Social Drawing uses the photos that you pick as layers, references, challenge pictures and your avatar.';
const SAVING_REASON = 'Social Drawing saves the pictures that you export to your photo library.';

module.exports = {
  name: 'Social Drawing',
  slug: 'social-drawing',
  version,
  description,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // The share sheet's Save Image writes to the library in the app's name.
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVING_REASON },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFD93D',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: '#ffffff' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: { serverUrl: process.env.SERVER_URL, serverPort: Number(process.env.PORT ?? 3000) },
};
