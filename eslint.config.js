const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = [
  'screens',
  'components',
  'state',
  'account',
  'reports',
  'theme',
  'i18n',
  'db',
  'services',
  'logic',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const DEVICE_FILES = ['index.tsx', '{app,src,adapters}/**/*.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: ['./src', './app'], from: ['./adapters', './dev', './server', './test', './bench'] },
  { target: ['./adapters', './index.tsx'], from: ['./dev', './server', './test', './bench'] },
  { target: './server', from: ['./adapters', './app', './dev', './test', './bench'] },
  { target: './server', from: './src', except: ['./logic/records'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';
const unsupportedOnHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'src/db/migrations/', 'test-results/', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: DEVICE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development services through dev/index.tsx.' },
        ...['Worker', 'window', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...unsupportedOnHermes,
        { property: 'localeCompare', message: 'Slow on Hermes. Compare foldText keys instead.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'Bundles every font. Use the Icon component.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
        { name: 'date-fns', message: 'Bundles every function. Import date-fns/<function>.' },
        { name: 'date-fns/locale', message: 'Bundles every locale. Import date-fns/locale/<tag>.' },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
