const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SHIPPED_FILES = ['index.tsx', '{src,platform,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const HERMES_MESSAGE = 'Hermes lacks this API or implements it unreliably.';
const MISSING_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['formatToParts', 'formatRange', 'toSorted', 'groupBy'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist', 'ios', 'android', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation is typed by extending its global interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/NAME: the barrel adds 0.26 MB.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME: the barrel adds 2.6 MB.',
        },
        { name: '@expo-google-fonts/inter', message: 'Import one weight.' },
        { name: '@expo-google-fonts/barlow-condensed', message: 'Import one weight.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use the Dialog component.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'window', 'document', 'Buffer'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
        {
          selector:
            'Identifier[name=/^(verifyPurchaseWithProvider|kitApi|get(Expo|Device)PushTokenAsync)$/]',
          message: 'This API contacts a third-party server.',
        },
      ],
    },
  },
]);
