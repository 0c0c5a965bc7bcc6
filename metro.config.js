// Expo's bundler settings, told to ignore build output.
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const escapeForPattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const outputFolders = ['dist', '.cache'].map(
  (folder) => new RegExp(`^${escapeForPattern(path.join(__dirname, folder, path.sep))}`),
);
config.resolver.blockList = [config.resolver.blockList, outputFolders].flat();

module.exports = config;
