module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'dist/', '*.d.ts', '!.ci/'],
  env: {es2022: true},
  rules: {'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}]},
  overrides: [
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
    {files: ['js/glasses/**', 'dev/glasses/**'], rules: {'no-bitwise': 'off'}},
  ],
};
