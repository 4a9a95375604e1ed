import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    include: ['{backend,contract}/test/**/*.test.ts', 'frontend/test/unit/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
