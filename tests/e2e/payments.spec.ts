import { createUser, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import {
  answerDialog,
  chooseMenuAction,
  chooseSheetAction,
  getHistoryRows,
  getRemainingAmount,
  markPaid,
  openDetail,
  openSeededDetail,
  recordPayment,
  submitForm,
} from "./support/payments";

const WATER_BILL = {
  name: "Water",
  category: "utility",
  type: "recurring",
  startBalance: 48_000,
  dueDate: "2027-01-12",
};

const getProgressBar = (page) => getByTestId(page, "balance-card").getByRole("progressbar");
const getStatus = (page) => getByTestId(page, "balance-card").getByTestId("status-chip");
const getNextDue = (page) => getByTestId(page, "next-due");

test("acceptance 2: a partial payment lowers the balance and appears in the history", async ({
  page,
}) => {
  await openSeededDetail(page, { startBalance: 1_000_000 });
  await recordPayment(page, { amount: "3,000", method: "GCash" });

  await expect(getByTestId(page, "toast")).toContainText("Your first payment is in! ₱7,000 left.");
  await expect(getByTestId(page, "toast").getByTestId("bird-payment")).toBeVisible();
  await expect(getRemainingAmount(page)).toHaveText("₱7,000");
  await expect(getProgressBar(page)).toHaveAttribute("aria-valuenow", "30");
  await expect(getHistoryRows(page)).toHaveText([/Payment₱3,000GCashJan 7/]);

  await test.step("the method is remembered, and the toast can undo", async () => {
    await recordPayment(page, { amount: "2000" });
    await expect(getByTestId(page, "toast")).toContainText("You've reached halfway!");
    await getButton(page, "Undo").click();
    await expect(getRemainingAmount(page)).toHaveText("₱7,000");
    await expect(getHistoryRows(page).first()).toHaveText(/Payment \(undone\)₱2,000GCash/);
  });

  await test.step("a correction replaces the row", async () => {
    await getHistoryRows(page).last().click();
    await chooseSheetAction(page, "Correct");
    await expect(getField(page, "Amount")).toHaveValue("3,000");
    await submitForm(page, { Amount: "300.50" });
    await expect(getRemainingAmount(page)).toHaveText("₱9,699.50");
    await expect(getHistoryRows(page)).toHaveText([
      /Payment₱300.50/,
      /undone/,
      /\(replaced\)₱3,000/,
    ]);
  });
});

test("acceptance 3: the final payment makes the debt paid and the bird celebrates", async ({
  page,
}) => {
  await openSeededDetail(page, { startBalance: 1_000_000, dueDate: "2027-01-02" }, [
    { amount: 300_000 },
  ]);
  await expect(getRemainingAmount(page)).toHaveText("₱7,000");
  await getButton(page, "Record payment").click();
  await expect(getField(page, "Amount")).toHaveValue("7,000");
  await submitForm(page);

  const celebration = getByTestId(page, "celebration");
  await expect(celebration.getByTestId("bird-payoff")).toBeVisible();
  await expect(celebration).toContainText("That's ₱10,000 off your shoulders.");
  await expect(celebration).toContainText("You're debt free!");
  await getButton(page, "Done").click();
  await expect(getStatus(page)).toHaveText("Paid");
  await expect(getRemainingAmount(page)).toHaveText("₱0");
  await expect(getButton(page, "Record payment")).toBeHidden();

  await test.step("a charge reopens it with a new due date", async () => {
    await chooseMenuAction(page, "Add a charge");
    await submitForm(page, { Amount: "500", "New due date": "2027-02-15" });
    await expect(getStatus(page)).toHaveText("Active");
    await expect(getNextDue(page)).toHaveText(/Feb 15₱500/);
  });
});

test("acceptance 5: a passed due date adds a month's interest", async ({ page }) => {
  await openSeededDetail(page, {
    type: "monthly_interest",
    startBalance: 500_000,
    interestRatePct: 5,
    dueDate: "2026-12-28",
  });

  await expect(getRemainingAmount(page)).toHaveText("₱5,250");
  await expect(getNextDue(page)).toHaveText(/Thu, Jan 28₱250/);
  await expect(getByTestId(page, "overdue-since")).toHaveText(/Dec 28, 2026 · 10 days late₱250/);
  await expect(getHistoryRows(page)).toHaveText([/Interest\+₱2505% a monthDec 28/]);

  await test.step("Mark paid closes it, and the celebration can undo", async () => {
    await markPaid(page);
    await expect(getByTestId(page, "celebration")).toContainText("₱5,250");
    await getButton(page, "Undo this payment").click();
    await expect(getRemainingAmount(page)).toHaveText("₱5,250");
  });
});

test("a payment form opened at 07:00 in Manila defaults to today, and a double tap saves once", async ({
  page,
}) => {
  const user = await createUser();
  const bill = buildObligation(user.userId, WATER_BILL);
  await seedRecords({ obligations: [bill] });
  await page.clock.setSystemTime("2027-01-08T07:00:00+08:00");
  await signIn(page, user);

  await getByTestId(page, "next-due-row").click();
  await expect(getField(page, "Date")).toHaveValue("2027-01-08");
  await getButton(page, "Save").evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(getByTestId(page, "paid-this-month")).toContainText("₱480");
  await expect(getText(page, "All changes synced")).toBeVisible();
  expect(await listDocuments("payments", "obligationId", bill.id)).toMatchObject([
    { kind: "payment", amount: 48_000, paidOn: "2027-01-08", targetDueDate: "2027-01-12" },
  ]);
});

test("bad input is refused, and an overpayment is confirmed as extra or as a fee", async ({
  page,
}) => {
  await openSeededDetail(page, { startBalance: 100_000 });
  await getButton(page, "Record payment").click();
  await submitForm(page, { Amount: "12.345", Date: "2027-01-08", Note: "Ref 100%" });
  await expect(page.getByRole("alert")).toHaveText([
    /at most 2 decimals/,
    "Choose today or an earlier day.",
  ]);

  await submitForm(page, { Amount: "1,200", Date: "2027-01-06" });
  await answerDialog(page, "Cancel");
  await expect(getField(page, "Note")).toHaveValue("Ref 100%");
  await submitForm(page);
  await answerDialog(page, "The extra was interest or a fee");
  await getButton(page, "Done").click();
  await expect(getHistoryRows(page)).toHaveText([
    /Payment₱1,200.*Ref 100%/,
    /Interest or fee\+₱200/,
  ]);
  await expect(getByTestId(page, "balance-card")).not.toContainText("Overpaid");

  await getHistoryRows(page).first().click();
  await chooseSheetAction(page, "Undo");
  await answerDialog(page, "Undo");
  await expect(getRemainingAmount(page)).toHaveText("₱1,000");

  await recordPayment(page, { amount: "1,050", answer: "Save as overpaid" });
  await getButton(page, "Done").click();
  await expect(getText(page, "Overpaid by ₱50")).toBeVisible();
});

test("a bill rolls forward when it differs, is paid ahead, skipped or marked paid, until it is closed", async ({
  page,
}) => {
  await openSeededDetail(page, WATER_BILL);
  await recordPayment(page, { amount: "530", answer: "Yes, ₱530 settles it" });
  await expect(getNextDue(page)).toHaveText(/Feb 12₱480/);
  await recordPayment(page, { amount: "500", answer: "No, ₱20 is paid ahead" });
  await expect(getNextDue(page)).toHaveText(/Mar 12₱460/);
  await chooseMenuAction(page, "Skip this period");
  await answerDialog(page, "Skip");
  await expect(getNextDue(page)).toHaveText(/Apr 12₱480/);
  await markPaid(page);
  await expect(getNextDue(page)).toHaveText(/May 12₱480/);
  await expect(getStatus(page)).toHaveText("Active");

  await chooseMenuAction(page, "Close without paying");
  await answerDialog(page, "Close without paying");
  await expect(getStatus(page)).toHaveText("Paid");
  await expect(getByTestId(page, "total-paid")).toHaveText("₱1,510");
});

test("a card keeps its statement balance when an earlier payment is added", async ({ page }) => {
  await openSeededDetail(page, { name: "Card", category: "credit_card", dueDate: "2027-01-15" });
  await getButton(page, "Enter statement").click();
  await submitForm(page, {
    "Statement balance": "12,500",
    "Minimum due": "850",
    "Statement date": "2027-01-05",
    "Payment due date": "2027-01-25",
  });
  await expect(getRemainingAmount(page)).toHaveText("₱12,500");
  await expect(getNextDue(page)).toHaveText(/Jan 25₱850/);

  await recordPayment(page, { amount: "1,000", date: "2027-01-02" });
  await expect(getHistoryRows(page)).toHaveText([/Matched to statement\+₱3,500/, /Payment₱1,000/]);
  await expect(getRemainingAmount(page)).toHaveText("₱12,500");

  await getButton(page, "Record payment").click();
  await getButton(page, "₱850 due").click();
  await submitForm(page);
  await expect(getRemainingAmount(page)).toHaveText("₱11,650");
  await expect(getNextDue(page)).toHaveText(/Feb 25₱850/);
});

test("money lent with a long history is partly forgiven, archived and deleted", async ({
  page,
}) => {
  const rows = Array.from({ length: 300 }, () => ({ amount: 1_000 }));
  await openSeededDetail(page, { name: "Pautang kay Jun", balanceType: "receivable" }, rows);
  await expect(getByTestId(page, "balance-card")).toContainText(/Left to collect.*₱7,000/);
  await getButton(page, "See all 300").click();
  await expect(getHistoryRows(page).nth(10)).toHaveText(/Received₱10/);
  expect(await getHistoryRows(page).count()).toBeLessThan(60);
  await getButton(page, "Back").click();

  await chooseMenuAction(page, "Forgive a part");
  await submitForm(page, { Amount: "7,000.01" });
  await expect(page.getByRole("alert")).toHaveText("Only ₱7,000 is left.");
  await submitForm(page, { Amount: "2,000" });
  await expect(getRemainingAmount(page)).toHaveText("₱5,000");

  await chooseMenuAction(page, "Archive");
  await expect(getStatus(page)).toHaveText("Archived");
  await expect(getButton(page, "Record payment")).toBeHidden();
  await getButton(page, "Unarchive").click();
  await expect(getStatus(page)).toHaveText("Active");

  await chooseMenuAction(page, "Delete");
  await answerDialog(page, "Delete");
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();
});

test("a member is offered only what their role may write", async ({ page }) => {
  const member = await createUser({ displayName: "Jose" });
  const sharing = {
    memberIds: [member.userId],
    memberNames: { owner: "Maria", [member.userId]: "Jose" },
  };
  const viewedDebt = buildObligation("owner", { ...sharing, payerIds: [] });
  const bill = buildObligation("owner", { ...WATER_BILL, ...sharing, payerIds: [member.userId] });
  await seedRecords({
    obligations: [viewedDebt, bill],
    payments: [buildPayment(bill, { amount: 48_000 })],
  });
  await signIn(page, member);

  await openDetail(page, viewedDebt);
  for (const name of ["Record payment", "Mark paid"])
    await expect(getButton(page, name)).toBeHidden();
  const menuActions = page.getByRole("dialog").getByRole("button").filter({ hasText: /\w/ });
  await getButton(page, "More actions").click();
  await expect(menuActions).toHaveText([/Send a statement/]);
  await page.goto(`/record-payment?obligationId=${viewedDebt.id}`);
  await expect(page.getByText("Your access doesn't include this")).toBeVisible();

  await openDetail(page, bill);
  await getHistoryRows(page).click();
  await expect(page.getByRole("dialog")).toContainText("Paid by Maria");
  await expect(page.getByRole("dialog").getByRole("button")).toHaveCount(1);
  await chooseSheetAction(page, "Close");
  await getButton(page, "More actions").click();
  await expect(menuActions).toHaveText([
    /Add a charge/,
    /Take an amount off/,
    /Skip this period/,
    /Send a statement/,
  ]);
  await chooseSheetAction(page, "Close");

  await recordPayment(page, { amount: "450", answer: "Yes, ₱450 settles it" });
  await expect(getNextDue(page)).toHaveText(/Mar 12₱480/);
  await expect
    .poll(() => listDocuments("payments", "recordedBy", member.userId))
    .toMatchObject([
      { kind: "payment", amount: 45_000 },
      { kind: "waiver", amount: 3_000 },
    ]);

  await test.step("an open form warns when the owner pays the same due", async () => {
    await getButton(page, "Record payment").click();
    await expect(getField(page, "Amount")).toHaveValue("480");
    await seedRecords({ payments: [buildPayment(bill, { amount: 48_000 })] });
    await expect(page.getByText("The Mar 12 due is already settled.")).toBeVisible();
  });
});
