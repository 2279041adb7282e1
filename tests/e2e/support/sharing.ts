import { createUser } from "../../support/emulator-admin";
import { buildBill, seedMembership } from "../../support/shared-obligations";
import { expect, getButton, getByTestId, getField, openTab, signIn } from "./app";
import { getRemainingAmount } from "./payments";

export const getShareRows = (page) => getByTestId(page, "share-row");

/** From the share screen. */
export async function submitInvite(page, email, role?) {
  await getField(page, "Their email").fill(email);
  if (role) await page.getByRole("radio", { name: role, exact: true }).click();
  await getButton(page, "Send invite").click();
}

export async function openSharedTab(page) {
  await openTab(page, "Debts & bills");
  await openTab(page, "Shared with me");
}

/** Signs in and opens the first obligation of the list's `tab`. */
export async function signInAndOpenDetail(page, user, tab?) {
  await signIn(page, user);
  await openTab(page, "Debts & bills");
  if (tab) await openTab(page, tab);
  await getByTestId(page, "obligation-row").first().click();
  await expect(getRemainingAmount(page)).toBeVisible();
}

/** Seeds Maria's bill with Jose as its payer, and opens its detail on a device of each. */
export async function openSharedBill(ownerPage, payerPage, billFields?) {
  const [owner, payer] = await Promise.all([createUser(), createUser({ displayName: "Jose" })]);
  const bill = buildBill(owner.userId, billFields);
  await seedMembership(bill, payer);
  await Promise.all([
    signInAndOpenDetail(ownerPage, owner),
    signInAndOpenDetail(payerPage, payer, "Shared with me"),
  ]);
  return { owner, payer, bill };
}
