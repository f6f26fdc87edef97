const alias = {
  '@': './src',
  '@dev': './dev',
  '@tests': './tests',
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias, cwd: __dirname }],
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
