import { defineConfig } from 'vitest/config';

// The rules must not depend on the machine's zone, so they run either side of UTC.
const MACHINE_TIME_ZONES = ['America/Los_Angeles', 'Pacific/Auckland'];

export default defineConfig({
  test: {
    // Every worker opens a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    globalSetup: 'test/support/globalSetup.ts',
    projects: [
      ...MACHINE_TIME_ZONES.map((timeZone) => ({
        test: {
          name: `core ${timeZone}`,
          include: ['core/**/*.test.ts'],
          env: { TZ: timeZone },
          isolate: false,
          testTimeout: 60_000,
        },
      })),
      {
        test: {
          name: 'server',
          include: ['{server,dev,test,bench}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/mobile/**'],
          env: { TZ: 'America/Los_Angeles' },
          // Files share a worker's imported modules. Each still has its own server and database.
          isolate: false,
          restoreMocks: true,
          execArgv: ['--import', './dev/registerThreadLoader.js'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          // Keeps interpolated test names whole.
          chaiConfig: { truncateThreshold: 200 },
          expect: { poll: { timeout: 60_000 } },
        },
      },
    ],
  },
});
