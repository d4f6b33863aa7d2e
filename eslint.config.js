const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Layers of `src/`, lowest first. A layer may import only from itself and the layers before it. */
const LAYERS = [['engine'], ['catalog', 'services', 'i18n', 'theme'], ['store'], ['components', 'hooks'], ['screens']];

const layerZones = LAYERS.slice(0, -1).map((directories, layerIndex) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(layerIndex + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const productionZone = {
  target: ['./src', './modules', './App.tsx', './index.ts'],
  from: ['./dev', './test', './e2e', './scripts'],
};

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    // TypeScript checks these, and the plugin would parse every dependency to repeat the check.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'fetch'] },
  },
  {
    files: ['src/engine/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@shopify|@reduxjs|i18next|node:)',
              allowTypeImports: true,
              message: 'The engine is plain TypeScript: take the dependency as a parameter.',
            },
          ],
        },
      ],
    },
  },
]);
