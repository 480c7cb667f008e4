import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {files: ['src/pages/public/**'], languageOptions: {globals: globals.browser}},
];
