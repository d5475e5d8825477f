import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(`none of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
  }
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'timings', testMatch: 'screenTimings.ts' },
  ],
  webServer: {
    command: `sirv dev/dist --port ${PORT} --host localhost --quiet`,
    port: PORT,
  },
});
