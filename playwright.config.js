import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/systemTools.js';

const PORT = 4748;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    // Keeping the whole app for offline use would slow every test. One test allows it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'desktop', use: { viewport: { width: 1440, height: 900 } } },
  ],
  webServer: { command: `node dist/puzzle-book.js serve --port ${PORT}`, port: PORT },
});
