module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the components of Paper that the app does not use out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
