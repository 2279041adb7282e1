import { createUser, seedRecords } from "../../support/emulator-admin";
import { expect, getButton, getByTestId, getField, openTab, signIn } from "./app";

/** Signs a new user in with the records that `buildRecords(userId)` returns, and opens Budget. */
export async function openBudget(page, buildRecords = (_userId) => ({})) {
  const user = await createUser();
  await seedRecords(buildRecords(user.userId));
  await signIn(page, user);
  await openTab(page, "Budget");
  return user;
}

export const getEntryRow = (page, name) =>
  getByTestId(page, "budget-entry").filter({ hasText: name });

/** Adds an entry from the Budget tab. `choices` are the labels of the pills to select. */
export async function addBudgetEntry(page, { kind, name, amount, choices = [] }) {
  await getButton(page, `Add ${kind}`).click();
  await getField(page, "Name").fill(name);
  await getField(page, "Amount").fill(amount);
  for (const choice of choices)
    await page.getByRole("radio", { name: choice, exact: true }).click();
  await getButton(page, "Save").click();
  await expect(getEntryRow(page, name)).toBeVisible();
}

/** Opens one of the screens that Home and Budget link to. */
export async function openInsight(page, name) {
  await getButton(getByTestId(page, "insight-links"), name).click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}
