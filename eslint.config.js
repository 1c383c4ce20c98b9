const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_IMPORTS = { group: ['**/dev/**', '@pitchoun/dev*'], message: 'Release code must not import dev/.' };
const NAVIGATION_IMPORTS = { group: ['@/navigation/*'], message: 'Only App.tsx may import navigation/.' };
const FEATURE_IMPORTS = { group: ['@/features/*'], message: 'Shared layers must not import features/.' };
const API_IMPORTS = { group: ['**/api/**', 'axios'], message: 'The measurer must not import the API.' };
const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/test/**', 'e2e/**'];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.venv/',
    '**/.expo/',
    'dev/public/',
    'frontend/android/',
    'frontend/ios/',
    'frontend/src/api/generated/',
    'playwright-report/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc and Jest already resolve imports; these rules parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  // A Playwright fixture destructures its first parameter and names its second `use`, like React's hook.
  {
    files: ['e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['frontend/**/*.{ts,tsx}'], [DEV_IMPORTS]),
  restrictImports(['frontend/src/features/**'], [DEV_IMPORTS, NAVIGATION_IMPORTS]),
  restrictImports(
    ['frontend/src/{api,components,context,hooks,services,utils}/**'],
    [DEV_IMPORTS, NAVIGATION_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(
    ['frontend/src/features/{measure,spirit-level}/**'],
    [DEV_IMPORTS, NAVIGATION_IMPORTS, API_IMPORTS],
  ),
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/src/constants/theme.ts'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-f]{3,8}$|^rgba?\\(/i]',
          message: 'Colour literals belong in constants/theme.ts.',
        },
      ],
    },
  },
]);
