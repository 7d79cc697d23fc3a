module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last. zod needs the namespace-export transform.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      test: './src/app/releaseSettings.ts',
      plugins: [['module:react-native-dotenv', {quiet: true}]],
    },
  ],
};
