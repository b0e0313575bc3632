import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,src,dev,test}/**/*.test.ts'],
    // Jest runs the tests that need React Native's runtime.
    exclude: ['**/node_modules/**', 'src/native/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
