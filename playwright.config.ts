import { defineConfig } from '@playwright/test';
import { phoneBrowser, serving } from './test/support/chromium';

const preview = serving('dev/dist', 4517);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...phoneBrowser, baseURL: preview.url, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  webServer: preview,
});
