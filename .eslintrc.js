/** From the top down. A directory imports only from those after it; the files in js/ and js/navigation/ are above all. */
const LAYERS = [
  'features/settings',
  'features/auth',
  'features/assessments',
  'features/trainees',
  'features/library',
  'features/sops',
  'features/glasses',
  'features/recording',
  'features/plan',
  'features/uploads',
  'features/workspaces',
  'base',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `js/${layer}`,
  from: 'js',
  except: LAYERS.slice(index),
  message: `js/${layer} may import only from the layers after it in LAYERS.`,
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'dist/', '*.d.ts', '!.ci/'],
  env: {es2022: true},
  rules: {'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}]},
  plugins: ['import'],
  overrides: [
    {
      files: ['js/**'],
      excludedFiles: ['**/__test__/**'],
      rules: {'import/no-restricted-paths': ['error', {basePath: __dirname, zones: layerZones}]},
    },
    {files: ['**/__test__/**'], env: {jest: true, node: true}},
    {
      files: ['e2e/**/*.js', '**/*.mjs', '.ci/*.js'],
      env: {node: true, browser: true},
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
      rules: {'react-hooks/rules-of-hooks': 'off'},
    },
    {files: ['dev/**/*.js'], env: {browser: true}},
    {files: ['web/*.js'], env: {node: true}},
    // The protocol's byte codecs need bitwise operators.
    {files: ['js/features/glasses/**', 'dev/glasses/**'], rules: {'no-bitwise': 'off'}},
  ],
};
