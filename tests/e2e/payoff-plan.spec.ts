import { createUser, seedRecords } from "../support/emulator-admin";
import { buildObligation } from "../support/records";
import { expect, getByTestId, getField, getText, signIn, test } from "./support/app";

test("the payoff plan compares strategies, and a debt shows its true cost", async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await page.goto("/payoff-plan");
  await expect(getText(page, "No debts to plan")).toBeVisible();

  const cashLoan = buildObligation(user.userId, {
    name: "Cash loan",
    type: "installment",
    principal: 970_000,
    startBalance: 1_359_100,
    installmentCount: 9,
    dueDate: "2027-02-01",
    archived: true,
  });
  await seedRecords({
    obligations: [
      buildObligation(user.userId, {
        name: "Phone",
        type: "installment",
        startBalance: 400_000,
        installmentCount: 8,
        dueDate: "2027-01-15",
      }),
      buildObligation(user.userId, {
        name: "Loan",
        type: "monthly_interest",
        startBalance: 500_000,
        interestRatePct: 10,
        dueDate: "2027-01-20",
      }),
      cashLoan,
    ],
  });
  const outcome = getByTestId(page, "plan-outcome");
  await getField(page, "Extra per month").fill("2,000");
  await expect(outcome).toContainText(/April 2027.*₱2,000 more in interest/);
  await expect(getByTestId(page, "planned-total")).toContainText("₱3,000");

  await page.getByRole("radio", { name: "Costliest first" }).click();
  await expect(outcome).toContainText("₱1,500 more in interest");
  await expect(getByTestId(page, "planned-payment").filter({ hasText: "Loan" })).toContainText(
    /₱2,500.*₱2,000 extra/,
  );

  await page.getByRole("radio", { name: "Change nothing" }).click();
  await expect(outcome).toContainText("No end date");
  await expect(getByTestId(page, "endless-debts")).toContainText("Loan won't be paid off");
  await getField(page, "Extra per month").fill("1.234");
  await expect(page.getByRole("alert")).toContainText("at most 2 decimals");

  await page.goto(`/debt/${cashLoan.id}`);
  await expect(getByTestId(page, "true-cost")).toContainText(
    /7\.34% a month.*Total extra paid₱3,891/,
  );
});
