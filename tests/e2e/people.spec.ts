import { createUser, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import { chooseTemplate, fillObligationForm, saveObligationForm } from "./support/obligation-form";
import { chooseMenuAction, chooseSheetAction } from "./support/payments";

/** Contains the characters that are reserved in a URL. */
const PAYEE = "Niña & Ben 50/50 #1 100%?";

const pollClipboard = (page) =>
  expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));

test("People nets each person, and offers a follow-up, a statement and another debt", async ({
  page,
}) => {
  const user = await createUser();
  const buildDebt = (fields) => buildObligation(user.userId, fields);
  const loan = buildDebt({
    name: "Pamasahe",
    payee: PAYEE,
    balanceType: "receivable",
    startBalance: 300_000,
    dueDate: "2027-01-05",
  });
  await seedRecords({
    obligations: [
      loan,
      buildDebt({ name: "Ulam", payee: PAYEE.toUpperCase(), startBalance: 50_000, createdAt: 1 }),
      buildDebt({ name: "Load", balanceType: "receivable", startBalance: 10_000 }),
      buildDebt({ payee: "Ate" }),
    ],
    payments: [buildPayment(loan, { amount: 75_050, paidOn: "2026-12-20" })],
  });
  await signIn(page, user);

  await expect(getByTestId(page, "owed-to-you")).toContainText("₱2,349.50");
  await getByTestId(page, "owed-to-you").click();
  await expect(getByTestId(page, "position-receivableAmount")).toHaveText("₱2,349.50");
  await expect(getByTestId(page, "position-owedAmount")).toHaveText("₱10,500");
  await expect(getByTestId(page, "obligation-row")).toHaveText([/Load₱100/]);
  await getField(page, "Search by name").fill("carlo");
  await expect(getText(page, "No one by that name")).toBeVisible();
  await getField(page, "Search by name").fill("ben nina");
  await expect(getByTestId(page, "person-row")).toHaveText([/₱1,749.50.*2 days late/]);

  await getByTestId(page, "person-row").click();
  await expect(getByTestId(page, "person-summary")).toContainText("Owes you overall₱1,749.50");
  await expect(getByTestId(page, "payment-entry")).toHaveText([/Pamasahe\+₱750.50/]);
  await getButton(page, "Write a follow-up").click();
  await expect(getByTestId(page, "message-preview")).toContainText(
    "₱2,249.50 balance. It was due on Jan 5.",
  );
  await seedRecords({ payments: [buildPayment(loan, { amount: 24_950 })] });
  await expect(getByTestId(page, "message-preview")).toContainText("₱2,000 balance.");
  await page.getByRole("radio", { name: "Filipino" }).click();
  await chooseSheetAction(page, "Copy");
  await pollClipboard(page).toContain(
    `Hi ${PAYEE}! Kumusta po? Paalala lang po sana sa natitirang ₱2,000. Noong Ene 5`,
  );

  await getButton(page, "Add another").click();
  await chooseTemplate(page, "utang");
  await fillObligationForm(page, { amount: "4,000.25" });
  await saveObligationForm(page);
  await expect(getButton(page, "Write a follow-up")).toHaveCount(0);
  await chooseMenuAction(page, "Send a statement");
  await expect(getByTestId(page, "message-preview")).toContainText(`Pay to: ${PAYEE}`);
  await chooseSheetAction(page, "Share");
  await pollClipboard(page).toContain("Balance: ₱4,000.25");
  await chooseSheetAction(page, "Close");
  await chooseMenuAction(page, `Everything with ${PAYEE}`);
  await expect(getByTestId(page, "person-summary")).toContainText("You owe overall₱2,500.25");
});
