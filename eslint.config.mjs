import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const APP_SOURCE = ['mobile/index.js', 'mobile/App.js', 'mobile/src/**/*.js'];
const SHIPPED_SOURCE = [...APP_SOURCE, 'contract/src/**/*.js', 'server/src/**/*.js'];

// Each layer of the app may import only itself and the layers after it.
const APP_LAYERS = [
  ['navigation', 'store'],
  ['features'],
  ['components', 'api', 'services'],
  ['theme', 'utils'],
].map((folders) => folders.map((folder) => `./mobile/src/${folder}`));

const IMPORT_ZONES = [
  { target: './contract', from: ['./mobile', './server', './dev', './test'] },
  { target: './server', from: ['./mobile', './dev', './test', './server/test'] },
  { target: './mobile', from: ['./server', './dev', './test', './mobile/test'] },
  ...APP_LAYERS.slice(1).map((target, above) => ({
    target,
    from: APP_LAYERS.slice(0, above + 1).flat(),
  })),
];

const DEVICE_LIBRARIES = [
  '**/services/device',
  '@env',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-location',
  'react-native-background-fetch',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-share',
  'react-native-skeleton-placeholder',
];

const message = 'Hermes, the engine on phones, does not have this.';
const HERMES_BANS = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'Iterator'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'], message },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
        '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
      message: 'Hermes has no iterator helpers: spread into an array first.',
    },
    {
      selector: 'MemberExpression[property.name=/^(toLocale|localeCompare)/]',
      message: 'This makes a formatter on every call, which is slow on Android.',
    },
  ],
};

export default [
  { ignores: ['**/build/', '**/.expo/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    plugins: { import: importPlugin },
    settings: {
      'import/ignore': ['node_modules'],
      // Follows workspace links, so that "@firstfans/dev/…" counts as dev/.
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/default': 'error',
      'import/no-duplicates': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { ignores: [...APP_SOURCE, 'contract/src/**'], languageOptions: { globals: globals.node } },
  { files: ['dev/**', 'test/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.js', 'dev/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useCatalog$' }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: SHIPPED_SOURCE,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: [...APP_SOURCE, 'contract/src/**/*.js'],
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: HERMES_BANS,
  },
  {
    files: APP_SOURCE,
    ignores: ['mobile/index.js', 'mobile/src/services/device/**'],
    rules: {
      'react-native/no-color-literals': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Use the services handed to <App>.' }] },
      ],
    },
  },
];
