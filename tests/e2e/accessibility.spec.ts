import * as english from "@/locales/en";
import * as filipino from "@/locales/fil";

import { createUser } from "../support/emulator-admin";
import { SIGNED_OUT_ROUTES, listAccountRoutes } from "../support/routes";
import { expectAccessibleScreen } from "./support/accessibility";
import { expect, getButton, getField, getText, signIn, test } from "./support/app";
import { emulateFontScale } from "./support/font-scale";
import { seedFullAccount } from "./support/full-account";
import { findLayoutFaults } from "./support/layout-faults";
import { openRoute } from "./support/navigation";
import { chooseSheetAction } from "./support/payments";
import { getLockScreen } from "./support/pin-lock";

const DEVICES = [
  {
    description: "light, English",
    options: { colorScheme: "light" },
    messages: english,
    fontScale: 1,
    hasLongValues: false,
  },
  {
    description: "dark, Filipino, 320×568, large text, longest names",
    options: { colorScheme: "dark", locale: "fil-PH", viewport: { width: 320, height: 568 } },
    messages: filipino,
    fontScale: 1.5,
    hasLongValues: true,
  },
] as const;

const EMPTY_STATE_HREFS = [
  "/",
  "/debts",
  "/debts?tab=shared",
  "/budget",
  "/earn",
  "/payout",
  "/invites",
  "/paydays",
  "/calendar",
  "/progress",
  "/analytics",
  "/payment-history",
  "/payoff-plan",
  "/people",
  "/reminder-settings",
];

for (const { description, options, messages, fontScale, hasLongValues } of DEVICES) {
  test.describe(() => {
    const { common, home, obligationForm, obligations, pinLock } = messages;
    test.use({ ...options, contextOptions: { reducedMotion: "reduce" } });
    test.beforeEach(({ page }) => emulateFontScale(page, fontScale));

    async function signInToFullAccount(page) {
      const owner = await seedFullAccount({ hasLongValues });
      await signIn(page, owner);
      await expect(getText(page, home.sync.synced)).toHaveCSS("font-size", `${12 * fontScale}px`);
      return owner;
    }

    test(`accessibility: every route (${description})`, async ({ page }) => {
      test.slow();
      async function checkRoute({ href, heading }) {
        await openRoute(page, href);
        if (messages === english)
          await expect(page.getByRole("heading", { name: heading }).first()).toBeVisible();
        await expectAccessibleScreen(page, href);
      }

      await page.goto("/sign-in");
      await expect(getField(page, "Email")).toBeVisible();
      for (const route of SIGNED_OUT_ROUTES) await checkRoute(route);
      const { userId, getName } = await signInToFullAccount(page);
      for (const { href, heading } of listAccountRoutes(userId)) {
        const replacePayee = (payee) => encodeURIComponent(getName(decodeURIComponent(payee)));
        await checkRoute({ href: href.replace(/(?<=payee=).*/, replacePayee), heading });
      }
    });

    test(`accessibility: the empty states (${description})`, async ({ page }) => {
      await signIn(page, await createUser());
      for (const href of EMPTY_STATE_HREFS) {
        await openRoute(page, href);
        await expectAccessibleScreen(page, href);
      }
    });

    test(`accessibility: a sheet, a dialog, form errors and the lock (${description})`, async ({
      page,
    }) => {
      const { userId } = await signInToFullAccount(page);
      await openRoute(page, `/debt/${userId}-utang`);
      await expectAccessibleScreen(page, "detail");
      await getButton(page, common.actions.more).click();
      await expect(getButton(page.getByRole("dialog"), common.actions.close)).toBeInViewport();
      await expectAccessibleScreen(page, "sheet");
      await chooseSheetAction(page, common.actions.delete);
      await expect(page.getByRole("alertdialog")).toBeVisible();
      await expectAccessibleScreen(page, "dialog");
      await getButton(page, common.actions.cancel).click();

      await openRoute(page, "/debts");
      await getButton(page, obligations.search).click();
      await expectAccessibleScreen(page, "search");

      await openRoute(page, "/debt-form?templateId=government_loan");
      await getButton(page, common.actions.moreOptions).click();
      await getButton(page, common.actions.save).click();
      await expect(getText(page, obligationForm.errors.summary)).toBeVisible();
      await expectAccessibleScreen(page, "form with errors");

      await openRoute(page, "/pin-entry?action=set");
      for (const { title } of [pinLock.steps.choose, pinLock.steps.confirm]) {
        await expect(getText(page, title)).toBeVisible();
        for (const digit of "2580") await getButton(page, digit).click();
      }
      await expect(page.getByTestId("toast")).toBeVisible();
      await page.goto("/");
      await expect(getButton(getLockScreen(page), "0")).toBeVisible();
      await expectAccessibleScreen(page, "lock screen");
    });
  });
}

test("accessibility: the layout check reports each kind of fault", async ({ page }) => {
  await page.setContent(`
    <p style="width: 20px; overflow: hidden">Hidden</p>
    <p style="width: 30px; overflow-wrap: anywhere">₱1,659.84</p>
    <p style="height: 0; margin: 0">Under</p><p style="margin: 0">Over</p>
    <button>Tiny</button>
    <input aria-label="Amount" inputmode="decimal" value="999,999,999.99" style="width: 44px; height: 44px">
    <div style="height: 50px; overflow: auto"><div style="height: 900px"></div></div>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    "clipped text: Hidden",
    "split word: ₱1,659.84 in ₱1,659.84",
    "overlapping texts: Under / Over",
    "small control: Tiny",
    "clipped amount input: Amount",
    "short scroll view: 50 points",
  ]);
});
