const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src/shared'));

// Optional modules, which their libraries try to load and do without.
config.resolver.blockList = [
  config.resolver.blockList,
  // A 1.3 MB font. Paper is handed Ionicons, and never draws with it.
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
  // Only the agenda lists of react-native-calendars use it.
  /node_modules[\\/]moment[\\/]/,
].flat();

// A module runs when it is first used, not at the start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
