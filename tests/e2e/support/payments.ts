import { createUser, seedRecords } from "../../support/emulator-admin";
import { buildObligation, buildPayment } from "../../support/records";
import { expect, getButton, getByTestId, getField, signIn } from "./app";

export const getRemainingAmount = (page) => getByTestId(page, "remaining-amount");
export const getHistoryRows = (page) => getByTestId(page, "history-row");

/** Loads the detail screen by its link, which restarts the app. */
export async function openDetail(page, obligation) {
  await page.goto(`/debt/${obligation.id}`);
  await expect(getRemainingAmount(page)).toBeVisible();
}

/** Seeds a new user with one obligation and its rows, signs in and opens its detail screen. */
export async function openSeededDetail(page, obligationFields = {}, rowFields = []) {
  const user = await createUser();
  const obligation = buildObligation(user.userId, obligationFields);
  const payments = rowFields.map((fields) => buildPayment(obligation, fields));
  await seedRecords({ obligations: [obligation], payments });
  await signIn(page, user);
  await openDetail(page, obligation);
  return { user, obligation };
}

export async function answerDialog(page, label) {
  await getButton(page.getByRole("alertdialog"), label).click();
}

export async function chooseSheetAction(page, label) {
  await getButton(page.getByRole("dialog"), label).click();
}

export async function chooseMenuAction(page, label) {
  await getButton(page, "More actions").click();
  await chooseSheetAction(page, label);
}

/** Fills the open form from `{ label: text }` and presses Save. */
export async function submitForm(page, valuesByLabel = {}) {
  for (const [label, text] of Object.entries(valuesByLabel)) await getField(page, label).fill(text);
  await getButton(page, "Save").click();
}

/** From the detail screen. `answer` is the button of the overpayment or bill question, if one is expected. */
export async function recordPayment(page, { amount, date, method, answer } = {}) {
  await getButton(page, "Record payment").click();
  if (method) await page.getByRole("radio", { name: method, exact: true }).click();
  await submitForm(page, { ...(amount && { Amount: amount }), ...(date && { Date: date }) });
  if (answer) await answerDialog(page, answer);
  await expect(getField(page, "Amount")).toBeHidden();
}

/** From the detail screen. When the balance reaches zero, the celebration stays open until "Done". */
export async function markPaid(page) {
  await getButton(page, "Mark paid").click();
  await answerDialog(page, "Mark paid");
}
