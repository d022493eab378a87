const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', '{src,dev}/**/*.{ts,tsx}', 'server/{src,dev,bench}/**/*.ts'];

/** The app's layers, lowest first. A layer imports only from the layers before it. */
const APP_LAYERS = [
  ['src/domain', 'src/theme'],
  ['src/services', 'src/components'],
  ['src/redux'],
  ['src/screens'],
];

const layerZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc performs these checks, and they are the slowest rules of the preset.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked.at(-1)],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: 'src/api', from: ['src/redux', 'src/components', 'src/screens'] },
            { target: ['index.ts', 'src'], from: ['dev', 'e2e', 'test', 'server'] },
            { target: 'server/src', from: ['server/dev', 'server/test', 'server/bench', 'src'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/AppText.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
      ],
    },
  },
  {
    files: ['server/**', 'e2e/**', 'scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
