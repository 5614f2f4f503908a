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
    // The peers are installed only by `npm run bench`.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^(decimal\\.js|pouchdb|express-pouchdb)$'] }] },
  },
  {
    files: ['*.config.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
