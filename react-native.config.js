const fs = require('node:fs');
const path = require('node:path');

const hasFirebasePlist = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // The Crashlytics build phase uploads symbols with GoogleService-Info.plist and fails the build without it.
  dependencies: hasFirebasePlist ? {} : {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}},
};
