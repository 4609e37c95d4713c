import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const BUNDLED = ['app/**/*.js', 'dev/**/*.js'];
const TESTS = ['**/*.test.js', '**/testing/**', 'test/**'];

const INTL_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const GLOBALS_MISSING_IN_HERMES = [
  'BroadcastChannel',
  'Buffer',
  'crypto',
  'localStorage',
  'sessionStorage',
  'WebAssembly',
];

const features = readdirSync(new URL('app/src/features', import.meta.url));

// Imports run one way: routes → features → shared → core.
const layers = [
  { target: 'core', from: ['app', 'editor', 'server'] },
  { target: 'app', from: ['editor', 'server'] },
  { target: ['editor', 'server'], from: 'app' },
  { target: 'app/src/shared', from: ['app/src/features', 'app/src/app'] },
  { target: 'app/src/features', from: 'app/src/app' },
  ...features.map((feature) => ({
    target: `app/src/features/${feature}`,
    from: 'app/src/features',
    except: [feature],
    message: 'What two features need belongs in shared.',
  })),
];

const handedIn = [
  { target: ['app', 'core', 'editor', 'server'], from: 'dev', message: 'Only tests import dev/.' },
  { target: 'app/src', from: 'app/device', message: 'An entry point hands adapters in.' },
];

const restrict = (zones) => ({
  'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
});

export default [
  { ignores: ['**/dist*/', '**/.expo/', '**/.venv/', 'app/{packs,android,ios}/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { globals: globals.node },
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      ...restrict([...layers, ...handedIn]),
      'import/no-duplicates': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: BUNDLED,
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro turns a misspelt import into undefined, without a word.
      'import/named': 'error',
      'import/default': 'error',
    },
  },
  // Jest runs on Node, so no test fails on an API that only phones lack.
  {
    files: ['app/{src,device}/**/*.js', 'core/src/**/*.js'],
    ignores: [...TESTS, '**/*.web.js', '**/loadWebPlayer.js'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': [
        'error',
        ...INTL_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  {
    files: ['**/*.web.js', 'app/public/**', 'test/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/**/*.test.js', 'app/testing/**'], languageOptions: { globals: globals.jest } },
  { files: TESTS, rules: restrict(layers) },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
];
