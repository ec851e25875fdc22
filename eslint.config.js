const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// Chromium and Node have these, so neither the preview nor Jest would notice their use.
const GLOBALS_MISSING_IN_HERMES = [
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const METHODS_MISSING_IN_HERMES = ['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'dev/.data/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/expo-env.d.ts',
    'mobile/src/services/schema.d.ts',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc reports these, and faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/index.tsx', 'mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...METHODS_MISSING_IN_HERMES.map((property) => ({
          property,
          message: 'Hermes lacks it on at least one platform.',
        })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel adds 2.7 MB. Import lucide-react-native/icons/NAME.',
            },
          ],
          patterns: [{ regex: '^(\\.\\./)+dev/', message: 'The app must not import from dev/.' }],
        },
      ],
    },
  },
  {
    // A Playwright fixture calls a parameter named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
