import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

/** From the top down. A directory imports only from those after it; the rest of src/ is above all. */
const LAYERS = [
  'features/assessments',
  'features/trainees',
  'features/sops',
  'features/videos',
  'features/plans',
  'features/accounts',
  'features/workspaces',
  'analysis',
  'base',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: 'src',
  except: LAYERS.slice(index),
  message: `src/${layer} may import only from the layers after it in LAYERS.`,
}));

const ANALYZERS = ['generation', 'comparison'];

const analyzerZones = ANALYZERS.map((analyzer) => ({
  target: ['language', ...ANALYZERS.filter((other) => other !== analyzer)].map((name) => `src/analysis/${name}`),
  from: `src/analysis/${analyzer}`,
  message: 'Code that generation and comparison share belongs in src/analysis/language, which imports neither.',
}));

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
  {
    files: ['src/**'],
    plugins: {import: importPlugin},
    rules: {
      'import/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: [...layerZones, ...analyzerZones]},
      ],
    },
  },
  {files: ['src/pages/public/**'], languageOptions: {globals: globals.browser}},
];
