import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const HOST = '127.0.0.1';
const PORT = 4173;

/** The system's Chromium. Without one, Playwright uses its own. */
const executablePath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL: `http://${HOST}:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: { command: `npx sirv dist --host ${HOST} --port ${PORT} --single --quiet`, port: PORT },
});
