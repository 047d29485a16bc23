module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the parts of Paper that aren't used out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
