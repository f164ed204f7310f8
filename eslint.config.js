const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const within = (...folders) => folders.map((folder) => `./src/${folder}`);

/** Imports run one way: app → screens → state → db → logic. */
const zones = [
  {
    target: ['./app', './src', './platform', './modules', './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'Nothing shipped imports dev/, test/ or bench/.',
  },
  {
    target: ['./app', './src'],
    from: ['./platform', './modules'],
    message: 'Use the services that the entry hands in.',
  },
  { target: './src', from: './app' },
  { target: within('logic', 'wording'), from: within('services', 'db', 'state', 'components', 'screens') },
  { target: within('db', 'services'), from: within('state', 'components', 'screens') },
  { target: within('state'), from: within('components', 'screens') },
  {
    target: within('components'),
    from: within('services', 'db', 'state', 'screens'),
    message: 'Components take props.',
  },
];

const useFormatter = 'Hermes formats through floats. Use createFormatter.';
const missingOnHermes = [
  { object: 'Intl', property: 'NumberFormat', message: useFormatter },
  { property: 'toLocaleString', message: useFormatter },
  { property: 'toSorted', message: 'Hermes lacks it. Use [...list].sort().' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'ios', 'android', 'expo-env.d.ts'] },
  expo,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  {
    files: ['index.ts', '{app,src,platform,modules}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: 'Import @expo/vector-icons/Ionicons: the root adds every icon font.',
        },
        { name: '@expo-google-fonts/inter', message: 'Import one weight: the root adds all eighteen.' },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Use Sheet, which also works in a browser.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
]);
