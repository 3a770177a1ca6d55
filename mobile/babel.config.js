module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the components of Paper that the app does not use out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // zod has no side effects, but exports its sixty locales in a way that Metro would run at once.
      test: (file = '') => /node_modules[\\/]zod[\\/]/.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
