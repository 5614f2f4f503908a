const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['pricing/**', 'models/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@/services/*', '@/utils/*'] }],
    },
  },
  {
    // A browser shows text anywhere. A phone shows it only inside Text, and reports an error for the rest.
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/(Text|Hint)$/])) > ' +
            ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=Literal])',
          message: 'Put text, even a space, inside AppText.',
        },
      ],
    },
  },
  {
    // The peers are installed only by `npm run bench`.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^(decimal\\.js|pouchdb|express-pouchdb)$'] }] },
  },
  {
    files: ['*.config.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
