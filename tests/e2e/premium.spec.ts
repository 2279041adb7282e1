import { createUser, listDocuments } from "../support/emulator-admin";
import { expect, getButton, getText, signIn, test } from "./support/app";
import { setBillingOutcome } from "./support/earnings";

test("Premium shows each outcome, and an interrupted purchase completes on the next open", async ({
  page,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await setBillingOutcome(page, "unavailable");
  await page.goto("/premium");
  await expect(getText(page, "Subscriptions are unavailable")).toBeVisible();
  await expect(getButton(page, "Subscribe")).toBeHidden();

  await setBillingOutcome(page, "cancelled");
  await page.reload();
  await expect(getText(page, "₱99 a month")).toBeVisible();
  await expect(page.getByText(/^Renews automatically every month/)).toBeVisible();
  await getButton(page, "Subscribe").click();
  await expect(getText(page, "Purchase cancelled. You weren't charged.")).toBeVisible();

  await setBillingOutcome(page, "failed");
  await getButton(page, "Subscribe").click();
  await expect(page.getByRole("alert")).toContainText("The purchase didn't go through.");
  await getButton(page, "Restore purchases").click();
  await expect(getText(page, "This store account has no active subscription.")).toBeVisible();

  await setBillingOutcome(page, "purchased");
  await page.route("**/verifyPurchase", (route) => route.abort());
  await getButton(page, "Subscribe").click();
  await expect(page.getByText(/^We're still confirming your purchase/)).toBeVisible();
  await expect(getButton(page, "Subscribe")).toBeDisabled();
  await page.goto("about:blank");
  await page.unrouteAll();
  expect(await listDocuments("subscriptions", "userId", user.userId)).toEqual([]);

  await page.goto("/premium");
  await expect(getText(page, "You have Premium")).toBeVisible();
  await expect(getButton(page, "Subscribe")).toBeHidden();
  expect(await listDocuments("subscriptions", "userId", user.userId)).toHaveLength(1);
});
