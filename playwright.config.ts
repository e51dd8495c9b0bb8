import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM, or the first on the PATH. With neither, Playwright looks for its own. */
const executablePath =
  process.env.CHROMIUM ??
  BROWSER_NAMES.flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)),
  ).find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: !!process.env.CI,
  // Each worker runs a demo, a PostgreSQL and a browser.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 393, height: 852 },
    colorScheme: 'dark',
    locale: 'en-IN',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
});
