import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['camera', 'clipboard-read', 'clipboard-write', 'screen-wake-lock'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  // Both projects run the same flows. They differ in what checkState does.
  projects: [{ name: 'flows' }, { name: 'screenshots', use: { deviceScaleFactor: 2 } }],
});
