import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

// The headless shell opens no browser window for each context, which saves about a third of a journey's time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const chromiumOnPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);

const project = (name, width, height) => ({
  name,
  // A journey that has nothing to do with layout runs once.
  grepInvert: name === 'desk' ? undefined : /@anyWidth/,
  use: { viewport: { width, height }, hasTouch: width < 1024 },
});

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/support/buildApp.js',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.HAWSER_CHROMIUM ?? chromiumOnPath(),
      // The headless shell's default hinting spaces letters unevenly, unlike a phone.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    project('phone', 390, 844),
    project('desk', 1440, 900),
    ...(process.env.ALL_WIDTHS ? [project('small', 320, 640), project('tablet', 820, 1180)] : []),
  ],
});
