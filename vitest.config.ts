import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // A file holds up to 25 connections, and PostgreSQL allows 100 unless it is told otherwise.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      {
        test: {
          ...patience,
          name: 'node',
          include: ['{apps/server,packages,dev,eval,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'test/release'],
        },
      },
      {
        test: {
          ...patience,
          name: 'release',
          include: ['test/release/*.test.ts'],
          // Bundling takes every core, so it waits until the tests that have deadlines are done.
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
