import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // A file holds up to 25 connections, and PostgreSQL allows 100 unless it is told otherwise.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{apps/server,packages,dev,eval,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'test/release'],
        },
      },
      {
        // Bundling takes every core, so it waits until the tests that have deadlines are done.
        extends: true,
        test: { name: 'release', include: ['test/release/*.test.ts'], sequence: { groupOrder: 1 } },
      },
    ],
  },
});
