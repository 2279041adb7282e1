// Writes the README's screenshots from the running app and the sample household.
import { chromium } from "@playwright/test";

import { loadSampleData } from "../dev/sample-data/load-sample-data";
import { TEST_LOGINS } from "../dev/test-logins";
import { getChromiumLaunchOptions } from "./lib/chromium";
import { TEST_ENDPOINTS } from "./lib/endpoints";
import { runMain } from "./lib/processes";

const { userId, email, password } = TEST_LOGINS.owner;
const RENDER_DELAY_MS = 2_000;

const SCREENSHOTS = [
  { name: "home", path: "/", colorScheme: "light" },
  { name: "list", path: "/debts", colorScheme: "dark" },
  { name: "detail", path: `/debt/${userId}-hulugan`, colorScheme: "light" },
  { name: "analytics", path: "/analytics", colorScheme: "dark" },
] as const;

runMain(async () => {
  await loadSampleData();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    baseURL: TEST_ENDPOINTS.appUrl,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  await page.goto("/sign-in");
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.keyboard.press("Enter");
  await page.getByText("All changes synced").waitFor();

  for (const { name, path, colorScheme } of SCREENSHOTS) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await browser.close();
});
