import {defineConfig} from '@playwright/test';
import {systemChromium} from './e2e/testkit/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: /\.(test|spec)\.js$/,
  timeout: 90_000,
  expect: {timeout: 10_000},
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // The shell opens pages sooner. Tests with a camera launch the whole browser.
    launchOptions: {executablePath: systemChromium('chromium-headless-shell')},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
