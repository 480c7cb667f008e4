const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const ENV_PATH = path.join(__dirname, '.env');

/** A release build cannot use plain HTTP, so it must not be made with a development address. */
function requireReleaseApiUrl() {
  const apiUrl =
    process.env.API_URL || (fs.existsSync(ENV_PATH) && parseEnv(fs.readFileSync(ENV_PATH, 'utf8')).API_URL);
  if (!apiUrl || !apiUrl.startsWith('https://')) {
    throw new Error(`a release bundle needs an https:// API_URL in .env or the environment, got "${apiUrl || ''}"`);
  }
}

module.exports = (api) => {
  if (api.env('production')) {
    requireReleaseApiUrl();
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', {allowlist: ['API_URL', 'SIMULATE_GLASSES'], quiet: true}],
      'react-native-worklets/plugin',
    ],
  };
};
