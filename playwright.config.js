import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/preview/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/setup.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    launchOptions,
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
