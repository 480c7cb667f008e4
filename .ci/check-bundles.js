// Checks the release builds as far as is possible without Xcode and the Android SDK: autolinking, bundling and Hermes.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const PLATFORMS = ['ios', 'android'];
const ROOT_DIRECTORY = path.join(__dirname, '..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_PATHS = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc'};

/** Runs a command of `node_modules/.bin` and returns its standard output. */
function runPackageCommand(command, args) {
  return execFileSync(path.join(MODULES_DIRECTORY, '.bin', command), args, {cwd: ROOT_DIRECTORY, encoding: 'utf8'});
}

function hasNativeCode(packageName) {
  const fileNames = fs.readdirSync(path.join(MODULES_DIRECTORY, packageName));
  return fileNames.some((name) => PLATFORMS.includes(name) || name.endsWith('.podspec'));
}

/** Returns the packages that either autolinker links: React Native's, or Expo's for Expo modules. */
function listLinkedPackages(platform) {
  const reactNativeConfig = JSON.parse(runPackageCommand('react-native', ['config']));
  const expoConfig = JSON.parse(
    runPackageCommand('expo-modules-autolinking', ['resolve', '--json', '--platform', platform]),
  );
  return [
    ...Object.values(reactNativeConfig.dependencies)
      .filter((dependency) => dependency.platforms[platform])
      .map((dependency) => dependency.name),
    ...expoConfig.modules.map((expoModule) => expoModule.packageName),
  ];
}

function checkAutolinking(platform) {
  const nativePackages = Object.keys(dependencies).filter((name) => name !== 'react-native' && hasNativeCode(name));
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Dependencies are not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} native dependencies are autolinked`);
}

function checkSourceMap(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter((source) =>
    path.resolve(ROOT_DIRECTORY, source).startsWith(DEV_DIRECTORY + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/: ${devSources.join(', ')}`);
  }
}

function checkBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  fs.mkdirSync(outputDirectory, {recursive: true});

  runPackageCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkSourceMap(sourceMapPath);

  const hermescPath = path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {stdio: 'inherit'});
  console.log(`${platform}: ${fs.statSync(bytecodePath).size} bytes of Hermes bytecode, no module from dev/`);
}

PLATFORMS.forEach(checkAutolinking);
PLATFORMS.forEach(checkBundle);
