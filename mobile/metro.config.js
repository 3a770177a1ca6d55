const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src/shared'));

// Paper tries to load this optional 1.3 MB font. It is handed Ionicons, and never draws with it.
config.resolver.blockList = [
  config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

module.exports = config;
