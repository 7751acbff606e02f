const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const FORBIDDEN_IMPORTS = {
  adapters: { regex: '(^@|\\.)/adapters/', message: 'Only an entry imports adapters/.' },
  app: { regex: '(^@|\\.)/app/', message: 'Nothing imports a route file.' },
  components: { regex: '(^@|\\.)/components/', message: 'Imports run from components/ to lib/.' },
  tooling: {
    regex: '(^@|\\.)/(dev|e2e|bench|park-data)/',
    message: 'The app does not import its tooling.',
  },
  native: {
    regex: '^(react-native|expo)($|[-/])',
    message: 'lib/<area> must load under plain Node.',
  },
};

function forbidImports(...names) {
  return {
    'no-restricted-imports': ['error', { patterns: names.map((name) => FORBIDDEN_IMPORTS[name]) }],
  };
}

// Node and Chromium have these, so neither the tests nor the preview would notice them.
const HERMES_MISSING_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'isWellFormed',
  'toWellFormed',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const HERMES_MISSING_STATICS = {
  Array: ['fromAsync'],
  AbortSignal: ['timeout', 'any'],
  Intl: ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers', 'try'],
};
const HERMES_MESSAGE = 'Not every Hermes release has this built-in.';

module.exports = defineConfig([
  {
    ignores: [
      'android/',
      'ios/',
      'dist/',
      'assets/',
      '**/.expo/',
      'dev/preview/public/',
      'test-results/',
    ],
  },
  expoConfig,
  // fast-check documents its default export, whose members are also named exports.
  { files: TEST_FILES, rules: { 'import/no-named-as-default-member': 'off' } },
  // Metro bundles an asset file only through require().
  {
    files: ['adapters/mapAssetModules.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['index.ts', 'registerApp.tsx'], rules: forbidImports('tooling') },
  {
    files: ['adapters/**'],
    ignores: TEST_FILES,
    rules: forbidImports('tooling', 'app', 'components'),
  },
  {
    files: ['app/**', 'components/**'],
    ignores: TEST_FILES,
    rules: forbidImports('tooling', 'app', 'adapters'),
  },
  {
    files: ['lib/**'],
    ignores: TEST_FILES,
    rules: forbidImports('tooling', 'app', 'adapters', 'components', 'native'),
  },
  {
    files: ['adapters/**', 'app/**', 'components/**', 'lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(HERMES_MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
    },
  },
]);
