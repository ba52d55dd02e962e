const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const SOURCE = ['{core,backend,mobile}/src/**/*.{ts,tsx}', 'mobile/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** Imports point one way. `files` may not import anything that matches `regex`. */
const forbid = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results', 'mobile/ios', 'mobile/android', '**/dist'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The type checker and the bundlers already resolve every import, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the palette.',
        },
        { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Put words in src/locales.' },
      ],
    },
  },
  forbid(
    ['core/src/**'],
    '^(react|expo|@react|@expo|node:)|(mobile|backend)(/|$)',
    'core is pure and stands alone.',
  ),
  forbid(['backend/src/**'], '^react|mobile(/|$)|/core/src/', 'The backend uses only @hcs/core.'),
  forbid(['mobile/src/**'], '^node:|backend(/|$)|/core/src/', 'The app uses only @hcs/core.'),
  forbid(
    ['mobile/src/{actions,api,billing,notifier,storage,sync}/**'],
    '^node:|backend(/|$)|/core/src/|/(components|screens|navigation|hooks)/',
    'Screens use this layer, never the other way round.',
  ),
]);
