import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,platform,dev,scripts,test}/**/*.test.ts'],
    testTimeout: 120_000,
  },
});
