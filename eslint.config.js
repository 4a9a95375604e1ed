import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const NATIVE = [
  'expo-*',
  '!expo-router',
  '!expo-image',
  '!expo-font',
  'react-native-mmkv',
  '@react-native-community/*',
  '@react-native-firebase/*',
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
    files: ['*/src/**/*.{ts,tsx}', 'scripts/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Jest tests load app modules only once the server's address is known.
  { files: ['frontend/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['contract/src/**'], ['../*'], 'The contract depends on nothing of ours.'),
  forbid(['backend/src/*/**'], ['**/routers', '**/routers/*'], 'Routers call features, never the other way.'),
  forbid(['frontend/{app,src}/**'], NATIVE, 'Native modules belong in src/device.', ['frontend/src/device/**']),
);
