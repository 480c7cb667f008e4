module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // A release bundle fails to build without API_URL.
    [
      'module:react-native-dotenv',
      {allowlist: ['API_URL', 'SIMULATE_GLASSES'], allowUndefined: !api.env('production'), quiet: true},
    ],
    'react-native-worklets/plugin',
  ],
});
