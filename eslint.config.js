const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const UNSHIPPED_FILES = ['dev/**', 'test/**', 'e2e/**', 'scripts/**', '**/*.test.*', '*.config.*'];

const unshippedModules = {
  regex: '^(@|\\.\\.?)/(\\.\\./)*(dev|test|e2e|scripts)/',
  message: 'Shipped code must not import from dev/, test/, e2e/ or scripts/.',
};
const nativeOnlyLibraries = {
  group: [
    '@react-native-ml-kit/*',
    'expo-file-system',
    'expo-network',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'react-native-ble-plx',
    'react-native-blob-util',
    'react-native-pdf',
    'react-native-webview',
  ],
  message: 'Only services/device/ may import a native-only library.',
};
const userInterfaceModules = {
  regex: '^(react|react-native|react-redux|@reduxjs/.*|@/(redux|components|hooks)/.*)$',
  message: 'This directory must not import React or Redux.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: UNSHIPPED_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'android',
    'ios',
    'dev/public',
    'assets/generated',
    'api/schema.d.ts',
    'db/migrations',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Metro resolves assets, and defers the evaluation of large modules, through require().
      '@typescript-eslint/no-require-imports': 'off',
      // tsc reports the same errors without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['**/*.{ts,tsx}'], [unshippedModules, nativeOnlyLibraries]),
  restrictImports(['services/device/**'], [unshippedModules]),
  restrictImports(
    ['{pdf,printer,raster,stripBuilders,study,templates}/**/*.ts'],
    [unshippedModules, nativeOnlyLibraries, userInterfaceModules],
  ),
]);
