import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8099;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

// PREVIEW_URL selects a preview that is already running, which skips the export.
const previewServer = {
  command: `npx expo export --platform web --output-dir dist && npx serve dist --single --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard`,
  cwd: '../dev',
  env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
  url: `http://127.0.0.1:${PREVIEW_PORT}`,
  timeout: 600_000,
};

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
  use: {
    baseURL: process.env.PREVIEW_URL ?? previewServer.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 300_000 },
  ],
});
