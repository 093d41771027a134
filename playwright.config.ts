import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getLaunchOptions } from './test/browser/support/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8123);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 0, workers: 1 },
  ],
  webServer: {
    command: `npx sirv dev/dist --host 127.0.0.1 --port ${PORT} --etag --quiet`,
    url: `http://127.0.0.1:${PORT}`,
  },
});
