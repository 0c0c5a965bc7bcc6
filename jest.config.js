// Five test projects: the app as each phone runs it, the backend, replay, and a real browser.
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const support = (file) => `<rootDir>/tests/support/jest/${file}`;

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
];

const everyProject = { modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'] };

function phoneProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    ...everyProject,
    displayName,
    testMatch: ['<rootDir>/src/**/*.test.js'],
    testEnvironment: support('phoneEnvironment.js'),
    resolver: support('resolver.js'),
    // The phone's build of axios needs XMLHttpRequest. Node's reaches a real server from a test.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^axios$': '<rootDir>/tests/support/phone/axios.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [support('loadCanvasKit.js'), ...preset.setupFiles, support('setUpPhone.js')],
    setupFilesAfterEnv: [support('setUpTestingLibrary.js')],
    // A global is slow to reach from Jest's sandbox, which the painting loops would feel.
    sandboxInjectedGlobals: ['Math'],
  };
}

function nodeProject(displayName, folders, settings) {
  return {
    ...everyProject,
    displayName,
    testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
    testEnvironment: 'node',
    transform: {},
    ...settings,
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    phoneProject('ios', getIOSPreset()),
    // The sync scenarios are long, and touch nothing in which the two phones differ.
    {
      ...phoneProject('android', getAndroidPreset()),
      testPathIgnorePatterns: ['/sync/scenarios/'],
    },
    nodeProject('backend', ['backend', 'rules']),
    nodeProject('replay', ['tests/replay', 'scripts', 'bench']),
    nodeProject('browser', ['tests/browser'], {
      globalSetup: support('buildForBrowser.js'),
      setupFilesAfterEnv: [support('setUpBrowser.js')],
    }),
  ],
};
