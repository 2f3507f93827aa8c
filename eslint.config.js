const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const importRestrictions = require('./scripts/eslint/import-restrictions');
const runtimeRestrictions = require('./scripts/eslint/runtime-restrictions');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'src/db/migrations']),
  expoConfig,
  {
    // Parsing dependencies for their exports is slow, and TypeScript already checks those.
    settings: { 'import/ignore': ['node_modules', '\\.(json|png|sql|wasm)$'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      typescriptEslint.configs.recommendedTypeCheckedOnly,
      importRestrictions,
      runtimeRestrictions,
    ],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A synchronous implementation of an asynchronous interface is `async` so that it rejects.
      '@typescript-eslint/require-await': 'off',
      'no-empty': 'error',
    },
  },
);
