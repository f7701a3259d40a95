const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  { ignores: ['build/', 'server/', 'types/api.ts', '**/.expo/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These libraries document their default export as the way to call them.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call `use`, which is no React hook, and must destructure their argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/**', 'tests/**', 'e2e/**', 'scripts/**', 'benchmarks/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [{ target: '.', from: './dev', message: 'Production code must not import dev/.' }],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no global crypto; use expo-crypto.' },
        { name: '__DEV__', message: 'Production code has no dev flag; hand in a service.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS does not implement it for numbers.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
      ],
    },
  },
]);
