import { defineConfig } from 'vitest/config';

const INSTALL_TIMEOUT_MS = 20 * 60_000;

/** Apart from `npm test`, because installing needs the registry. */
export default defineConfig({
  test: {
    include: ['apps/cli/test/package/*.test.ts'],
    testTimeout: INSTALL_TIMEOUT_MS,
    hookTimeout: INSTALL_TIMEOUT_MS,
  },
});
