import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import { layerConfigs } from './eslint.layers.js';

const NATIVE = [
  'expo-*',
  '!expo-router',
  '!expo-image',
  '!expo-font',
  'react-native-mmkv',
  '@react-native-community/*',
  '@react-native-firebase/*',
];

const NOT_ON_PHONES = 'A phone lacks this. Put it in a .web twin, or do without.';
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'crypto',
  'Intl',
];
const NEWER_THAN_HERMES = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'union',
  'intersection',
  'difference',
  'isSubsetOf',
  'toArray',
  'arrayBuffer',
];

const forbid = (files, group, message, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'data', 'test-results', 'frontend/ios', 'frontend/android'] },
  {
    files: ['frontend/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx,js}'], ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: ['*/src/**/*.{ts,tsx}', 'scripts/*.ts', 'bench/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['frontend/{app,src}/**', 'contract/src/**'],
    ignores: ['**/*.web.*', 'frontend/src/shell/{BrowserRoot.tsx,loadRoutedApp.ts,chooseFirstScreen.ts}'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS.map((name) => ({ name, message: NOT_ON_PHONES }))],
      'no-restricted-properties': [
        'error',
        ...NEWER_THAN_HERMES.map((property) => ({ property, message: NOT_ON_PHONES })),
      ],
    },
  },
  // Jest tests load app modules only once the server's address is known.
  { files: ['frontend/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['contract/src/**'], ['../*'], 'The contract depends on nothing of ours.'),
  layerConfigs,
  forbid(['frontend/{app,src}/**'], NATIVE, 'Native modules belong in src/device.', ['frontend/src/device/**']),
);
