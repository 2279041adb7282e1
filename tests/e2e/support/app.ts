import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Every device's clock starts here and runs: Thursday 7 January 2027, 10:00 in Manila. */
export const START_TIME = "2027-01-07T10:00:00+08:00";

/** Chromium and the Firestore SDK log every failed request, which offline tests cause on purpose. */
const NETWORK_LOG_PATTERN = /Failed to load resource|@firebase\/firestore/;

export const test = baseTest.extend({
  /** Fails the test on an uncaught exception or a console error on any device. */
  prepareContext: async ({ baseURL }, provide) => {
    const errors = [];
    await provide(async (context) => {
      await context.clock.install({ time: START_TIME });
      await context.grantPermissions(["clipboard-read", "clipboard-write"], { origin: baseURL });
      context.on("weberror", (webError) => errors.push(webError.error().stack));
      context.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
    });
    expect(errors).toEqual([]);
  },
  context: async ({ context, prepareContext }, provide) => {
    await prepareContext(context);
    await provide(context);
  },
  /** Opens a page in a further browser context, which has storage of its own. */
  openDevice: async ({ browser, prepareContext }, provide) => {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

// Screens below the top one stay mounted, so these locators match only what is visible.
export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });
export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const getByTestId = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });

export async function openTab(page, name) {
  await page.getByRole("tab", { name, exact: true }).click();
}

/** Signs in through the form, in either language, and waits for the tabs. */
export async function signIn(page, { email, password }) {
  await page.goto("/sign-in");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getField(page, "Password").press("Enter");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}
