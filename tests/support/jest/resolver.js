// Jest takes one resolver, and React Native and the worklets library each need their own.
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveForReactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
