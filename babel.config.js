module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod re-exports namespaces, which the preset does not cover. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
