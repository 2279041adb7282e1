import { listDocuments } from "../support/emulator-admin";
import { buildBudgetEntry, buildObligation } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, openTab, test } from "./support/app";
import { addBudgetEntry, getEntryRow, openBudget, openInsight } from "./support/budget";
import { answerDialog, chooseSheetAction, submitForm } from "./support/payments";

test("acceptance 6: left after dues is ₱5,000, and paying a due keeps free to spend", async ({
  page,
}) => {
  await openBudget(page, (userId) => ({
    obligations: [buildObligation(userId, { startBalance: 700_000, dueDate: "2027-01-20" })],
  }));
  await addBudgetEntry(page, { kind: "income", name: "Sweldo", amount: "20,000" });
  await addBudgetEntry(page, { kind: "expense", name: "Food", amount: "8000" });
  await expect(getByTestId(page, "left-after-dues")).toHaveText("₱5,000");
  await expect(getByTestId(page, "free-to-spend")).toHaveText("₱5,000");

  await openInsight(page, "Calendar");
  await getButton(page, "Wednesday, Jan 20, Due").click();
  await getByTestId(page, "scheduled-due").click();
  await expect(getField(page, "Amount")).toHaveValue("7,000");
  await submitForm(page, { Amount: "3000" });
  await expect(getByTestId(page, "scheduled-due")).toContainText("₱4,000");
  await getButton(page, "Back").click();

  await expect(getByTestId(page, "left-after-dues")).toHaveText("₱8,000");
  await expect(getByTestId(page, "free-to-spend")).toHaveText("₱5,000");
  await openTab(page, "Home");
  await expect(getByTestId(page, "budget-home-card")).toContainText("₱8,000₱5,000 free to spend");
});

test("entries are changed from a month, ended and deleted offline, then synced", async ({
  page,
  context,
}) => {
  const { userId } = await openBudget(page, (ownerId) => ({
    budgetEntries: [
      buildBudgetEntry(ownerId),
      buildBudgetEntry(ownerId, {
        kind: "expense",
        name: "Baon",
        amount: 100_000,
        frequency: "weekly",
      }),
    ],
  }));
  const leftAmount = getByTestId(page, "left-after-dues");
  await expect(leftAmount).toHaveText("₱15,666.67");
  await context.setOffline(true);

  await getEntryRow(page, "Sweldo").click();
  await chooseSheetAction(page, "Edit");
  await getButton(page, "More options").click();
  await submitForm(page, { "End date": "2025-01-01" });
  await expect(getText(page, "Choose a date on or after the start date.")).toBeVisible();
  await getButton(page, "Clear End date").click();
  await submitForm(page, { Amount: "0" });
  await expect(getText(page, "The amount must be more than ₱0.")).toBeVisible();
  await getField(page, "Amount").fill("22000");
  await expect(getText(page, "Earlier months keep ₱20,000.")).toBeVisible();
  await getButton(page, "Previous month").click();
  await submitForm(page);
  await expect(leftAmount).toHaveText("₱17,666.67");

  await getEntryRow(page, "Baon").click();
  await page.getByRole("button", { name: /^End/ }).click();
  await answerDialog(page, "December 2026");
  await expect(leftAmount).toHaveText("₱22,000");

  await openInsight(page, "Analytics");
  await expect(page.getByRole("img", { name: "Money in and out" })).toHaveAccessibleName(
    /November 2026: Income ₱20,000.*December 2026: Income ₱22,000, Living expenses ₱4,333.33.*January 2027: Income ₱22,000, Living expenses ₱0/,
  );
  await getButton(page, "Back").click();

  await getButton(page, "Show past entries (2)").click();
  await getEntryRow(page, "Baon").click();
  await chooseSheetAction(page, "Delete");
  await answerDialog(page, "Delete");
  await expect(getEntryRow(page, "Baon")).toBeHidden();

  await context.setOffline(false);
  const listSyncedAmounts = async () =>
    (await listDocuments("budgetEntries", "ownerId", userId))
      .filter((entry) => !entry.deleted)
      .map((entry) => entry.amount)
      .sort();
  await expect.poll(listSyncedAmounts).toEqual([2_000_000, 2_200_000]);
});

test("Paydays assigns dues to each sweldo, and the bird warns of a shortfall", async ({ page }) => {
  await openBudget(page, (userId) => ({
    obligations: [
      buildObligation(userId, { name: "Load", startBalance: 100_000, dueDate: "2027-01-14" }),
      buildObligation(userId, { name: "Tuition", startBalance: 1_250_000, dueDate: "2027-01-15" }),
    ],
  }));
  const choices = ["Twice a month", "15th and 30th"];
  await addBudgetEntry(page, { kind: "income", name: "Sweldo", amount: "10000", choices });
  await openTab(page, "Home");
  await expect(getByTestId(page, "bird-line")).toContainText("₱2,500");

  await openTab(page, "Budget");
  await getButton(page, "See paydays").click();
  await expect(getByTestId(page, "current-payday-left-amount")).toHaveText("₱9,000");
  await expect(getByTestId(page, "payday-outlook")).toContainText(
    "Your Jan 15 payday is ₱2,500 short. Set that aside",
  );
  const shortPeriod = getByTestId(page, "pay-period").filter({ hasText: "Friday, Jan 15" });
  await expect(getByTestId(shortPeriod, "payday-left-amount")).toHaveText("−₱2,500");
  await getByTestId(page, "scheduled-due").filter({ hasText: "Tuition" }).click();
  await expect(getField(page, "Amount")).toHaveValue("12,500");
});
