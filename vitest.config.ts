import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/{cli,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'apps/cli/test/package/**'],
    env: { SUNNY_OFFLINE: '1' },
    testTimeout: 60_000,
  },
});
