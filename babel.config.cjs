module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the parts of Paper that aren't used out of a release.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest can't run `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
