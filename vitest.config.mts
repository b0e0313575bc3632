import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,src,dev,test}/**/*.test.ts'],
    // Jest runs the tests that need React Native's runtime.
    exclude: ['**/node_modules/**', 'src/native/**', 'test/native/**'],
    // Each test server opens up to 14 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
