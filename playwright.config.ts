import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/lib/chromium";
import { TEST_ENDPOINTS } from "./scripts/lib/endpoints";

export default defineConfig({
  testDir: "tests/e2e",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: TEST_ENDPOINTS.appUrl,
    viewport: { width: 390, height: 844 },
    locale: "en-PH",
    timezoneId: "Asia/Manila",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
});
