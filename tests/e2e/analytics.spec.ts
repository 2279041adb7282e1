import { buildReceipt } from "../support/backup";
import { buildBudgetEntry, buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, test } from "./support/app";
import { openBudget, openInsight } from "./support/budget";

function buildHousehold(userId) {
  const createdAt = Date.UTC(2026, 10, 2);
  const bill = buildObligation(userId, {
    name: "Water",
    category: "utility",
    type: "recurring",
    startBalance: 50_000,
    dueDate: "2026-12-05",
    createdAt,
  });
  const plan = buildObligation(userId, {
    name: "Phone",
    category: "installment",
    type: "installment",
    startBalance: 1_000_000,
    installmentCount: 10,
    dueDate: "2026-12-03",
    createdAt,
  });
  const payments = [
    buildPayment(plan, { paidOn: "2026-12-03", method: "gcash" }),
    buildPayment(bill, { paidOn: "2026-12-05", amount: 50_000 }),
    buildPayment(plan, { paidOn: "2027-01-03" }),
  ];
  return {
    obligations: [bill, plan],
    payments,
    receipts: [buildReceipt(payments[0], new Uint8Array(1))],
    budgetEntries: [buildBudgetEntry(userId)],
  };
}

test("each screen says what to do when the account is empty", async ({ page }) => {
  await openBudget(page);
  await expect(getText(page, "See what's left after your dues")).toBeVisible();
  const titlesByScreen = {
    Paydays: "When is your sweldo?",
    Calendar: "Nothing due in January",
    Progress: "No progress to show yet",
    Analytics: "Nothing to chart yet",
    "Payment history": "No payments yet",
  };
  for (const [screen, title] of Object.entries(titlesByScreen)) {
    await openInsight(page, screen);
    await expect(getText(page, title)).toBeVisible();
    if (screen !== "Payment history") await getButton(page, "Back").click();
  }
  await getButton(page, "See debts & bills").click();
  await expect(page.getByRole("heading", { name: "Debts & bills" })).toBeVisible();
});

test("Calendar, Progress, Analytics and Payment history show one household offline", async ({
  page,
  context,
}) => {
  await openBudget(page, buildHousehold);
  await expect(getByTestId(page, "left-after-dues")).toHaveText("₱19,500");
  await context.setOffline(true);

  await test.step("Calendar", async () => {
    await openInsight(page, "Calendar");
    await expect(getByTestId(page, "calendar-due-amount")).toHaveText("₱500");
    await expect(getButton(page, "Sunday, Jan 3, Paid")).toBeVisible();
    await expect(getButton(page, "Friday, Jan 15, Payday")).toBeVisible();
    await getButton(page, "Tuesday, Jan 5, Overdue").click();
    await expect(getByTestId(page, "scheduled-due")).toHaveText([/Water.*2 days late/]);
    await getButton(page, "Next month").click();
    await expect(getByTestId(page, "calendar-due-amount")).toHaveText("₱1,500");
    await getButton(page, "Go to this month").click();
    await expect(getByTestId(page, "selected-month")).toHaveText("January 2027");
    await getButton(page, "Back").click();
  });

  await test.step("Progress", async () => {
    await openInsight(page, "Progress");
    await expect(getByTestId(page, "progress-breakdown")).toHaveText(
      "Total debt₱10,500Paid so far−₱2,000Remaining₱8,500Debts cleared0 of 1",
    );
    await getText(getByTestId(page, "progress-categories"), "Installment").click();
    await expect(page.getByRole("dialog")).toContainText(/Remaining₱8,000.*Phone.*Feb 3/);
    await getButton(page.getByRole("dialog"), "Close").click();
    await getButton(page, "Back").click();
  });

  await test.step("Analytics", async () => {
    await openInsight(page, "Analytics");
    await expect(getByTestId(page, "analytics-headline")).toHaveText("₱18,500");
    const debtChart = page.getByRole("img", { name: "Remaining debt" });
    await expect(debtChart).toHaveAccessibleName(
      "Remaining debt. End of November 2026: ₱10,500. End of December 2026: ₱9,000. Today: ₱8,500",
    );
    await debtChart.click();
    await expect(getByTestId(page, "debt-point")).toHaveText("₱9,000");
    await expect(getByTestId(page, "scheduled-due")).toHaveText([/Water/]);
    await page
      .getByRole("img", { name: "Money in and out" })
      .click({ position: { x: 250, y: 80 } });
    await expect(getByTestId(page, "cash-flow-chart")).toContainText(
      /December 2026.*Payments₱1,500/,
    );
    await getButton(page, "Previous month").click();
    await expect(getByTestId(page, "outflows")).toContainText(
      /Installment₱1,00067%.*Utility₱50033%/,
    );
    await getButton(page, "Back").click();
  });

  await test.step("Payment history", async () => {
    await openInsight(page, "Payment history");
    await expect(getByTestId(page, "payment-entry")).toHaveCount(3);
    await expect(getText(page, "You paid ₱1,500")).toBeVisible();
    await getField(page, "Search payments").fill("meralco");
    await expect(getText(page, "No payment matches")).toBeVisible();
    await getField(page, "Search payments").fill("phone gcash");
    await expect(getByTestId(page, "group-heading")).toHaveText(["December 2026You paid ₱1,000"]);
    await expect(getButton(page, "View receipt")).toBeVisible();
    await getText(page, "Phone").click();
    await expect(getByTestId(page, "remaining-amount")).toHaveText("₱8,000");
  });
});
