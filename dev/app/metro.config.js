const path = require('node:path');
const release = require('@jalon/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../../src/shared'));

// It bundles and runs the same modules as the app's own build.
config.resolver.blockList = release.resolver.blockList;
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
