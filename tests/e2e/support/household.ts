import { expect, getButton, getByTestId, getField, getText, openTab } from "./app";
import { getRemainingAmount, recordPayment } from "./payments";

/** Opens a detail screen by searching the list's current tab. */
export async function openByName(page, name) {
  await openTab(page, "Debts & bills");
  await expect(getButton(page, "People")).toBeVisible();
  const searchField = getField(page, "Search by name, lender or note");
  if (!(await searchField.isVisible())) await getButton(page, "Search").click();
  await searchField.fill(name);
  await expect(getByTestId(page, "obligation-row")).toHaveText([new RegExp(name)]);
  await getByTestId(page, "obligation-row").click();
}

/** Records each `[name, amount, expectedRemaining, answer?]` and checks the detail's balance. */
export async function recordPayments(page, payments) {
  for (const [name, amount, expectedRemaining, answer] of payments) {
    await openByName(page, name);
    await recordPayment(page, { amount, answer });
    if (expectedRemaining === "₱0") await getButton(page, "Done").click();
    await expect(getRemainingAmount(page), name).toHaveText(expectedRemaining);
    await getButton(page, "Back").click();
  }
}

/** Checks that each test id on the detail screen of `name` contains its text. */
export async function expectDetail(page, name, textsByTestId) {
  await openByName(page, name);
  for (const [testId, expectedText] of Object.entries(textsByTestId))
    await expect(getByTestId(page, testId)).toContainText(expectedText);
  await getButton(page, "Back").click();
}

/** Moves the running app to 08:00 on `date`, and waits until Home shows `expectedHeading`. */
export async function moveClock(page, date, expectedHeading) {
  await openTab(page, "Home");
  await page.clock.setSystemTime(`${date}T08:00:00+08:00`);
  // The app polls the date once a minute.
  await page.clock.fastForward("01:00");
  await expect(getText(page, expectedHeading)).toBeVisible();
}

export async function expectTotals(page, { totalOwed, paidThisMonth, leftAfterDues, freeToSpend }) {
  await openTab(page, "Budget");
  await expect(getByTestId(page, "left-after-dues")).toHaveText(leftAfterDues);
  await expect(getByTestId(page, "free-to-spend")).toHaveText(freeToSpend);
  await expectHomeTotals(page, totalOwed, paidThisMonth);
  await expect(getByTestId(page, "home-left-after-dues")).toHaveText(leftAfterDues);
}

export async function expectHomeTotals(page, totalOwed, paidThisMonth) {
  await openTab(page, "Home");
  await expect(getByTestId(page, "total-owed")).toHaveText(totalOwed);
  await expect(getByTestId(page, "paid-this-month")).toHaveText(`${paidThisMonth} paid this month`);
}
