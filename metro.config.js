const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ENV_PATH = path.join(__dirname, '.env');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a cached module would keep their previous values.
  cacheVersion: JSON.stringify([
    process.env.API_URL,
    process.env.SIMULATE_GLASSES,
    fs.existsSync(ENV_PATH) && fs.readFileSync(ENV_PATH, 'utf8'),
  ]),
});
