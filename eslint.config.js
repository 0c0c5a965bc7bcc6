// Lint rules, among them the one direction in which imports may run.
const fs = require('node:fs');
const path = require('node:path');
const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

// Each row may import from itself and from the rows below it.
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/store'],
  ['src/sync'],
  ['src/storage', 'src/services'],
  ['src/engine'],
  ['src/config', 'src/constants', 'src/utils'],
  ['rules'],
];

const screens = fs.readdirSync(path.join(__dirname, 'src/screens'));

const zones = [
  ...LAYERS.slice(1).map((target, row) => ({
    target,
    from: LAYERS.slice(0, row + 1).flat(),
    message: 'Imports run one way: screens, components, store, sync, storage, engine, rules.',
  })),
  ...screens.map((screen) => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [screen],
    message: 'Screens never import each other. Move what they share to components or hooks.',
  })),
  {
    target: LAYERS.flat().filter((folder) => folder !== 'src/engine'),
    from: 'src/engine',
    except: ['index.js'],
    message: 'The engine is entered by its index.js.',
  },
  { target: ['src', 'rules'], from: ['backend', 'scripts', 'tests', 'bench'] },
  { target: 'backend', from: 'src', message: 'The app and the backend share only rules/.' },
];

const APP_FILES = ['src/**', 'App.js', 'index.js', 'index.web.js'];
const TEST_FILES = ['**/*.test.js', '**/tests/**', '**/testing/**'];

module.exports = [
  { ignores: ['dist/', '.cache/', '.expo/', 'ios/', 'android/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import/ignore': ['node_modules'],
      // Some of Expo's packages name a source file as their entry.
      'import/resolver': { node: { extensions: ['.js', '.ts'] } },
      react: { version: 'detect' },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 350],
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { commonjs: true }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: APP_FILES,
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
      },
    },
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.web.js', 'tests/browser/**', 'tests/support/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['**/*.node.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['src/engine/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|idb$|@react|@expo|@reduxjs|@shopify)',
              message: 'The engine knows no React, Redux or storage, and Skia is handed to it.',
            },
          ],
        },
      ],
    },
  },
];
