import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{src,dev,scripts,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**'],
    globalSetup: 'test/support/template.ts',
    setupFiles: 'test/support/seed.ts',
    // Each worker runs a server with its own pool, and a stock PostgreSQL takes 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
