import { SYSTEM_STATE_KEY } from "../../dev/browser/notifications/system-state";
import {
  createUser,
  generateCredentials,
  listDocuments,
  seedRecords,
} from "../support/emulator-admin";
import { buildObligation, buildPayment, buildReminder } from "../support/records";
import { expect, getButton, getByTestId, getField, getText, signIn, test } from "./support/app";
import {
  addObligation,
  chooseTemplate,
  fillObligationForm,
  getFormControl,
  getObligationForm,
  saveObligationForm,
} from "./support/obligation-form";
import { answerDialog, chooseMenuAction, getRemainingAmount, openDetail } from "./support/payments";

const RENT = {
  name: "Rent",
  category: "other",
  type: "recurring",
  startBalance: 500_000,
  dueDate: "2026-11-15",
};

const getPreview = (page) => getByTestId(page, "form-preview");
const getReminderSwitch = (page) => page.getByRole("switch", { name: "Remind me" });
const pollObligations = ({ userId }) =>
  expect.poll(async () =>
    (await listDocuments("obligations", "ownerId", userId)).sort(
      (left, right) => left.createdAt - right.createdAt,
    ),
  );

/** Seeds a monthly rent with November and December paid, and opens its edit form. */
async function openRentForm(page, fields = {}) {
  const user = await createUser();
  const rent = buildObligation(user.userId, { ...RENT, ...fields });
  await seedRecords({
    obligations: [rent],
    payments: ["2026-11-15", "2026-12-15"].map((paidOn) =>
      buildPayment(rent, { amount: 500_000, paidOn }),
    ),
    reminders: [buildReminder(rent, { firstAt: "2026-11-12T18:30", leadDays: 3 })],
  });
  await signIn(page, user);
  await openDetail(page, rent);
  await chooseMenuAction(page, "Edit");
  await expect(getFormControl(page, "amount")).toHaveValue("5,000");
  return { user, rent };
}

test("acceptance 1: a new account's credit card appears on Home", async ({ page }) => {
  const { email, password } = generateCredentials();
  await page.goto("/sign-up");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Create account").click();
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();

  await addObligation(page, "credit_card", { amount: "10,000", dueDay: 15 });
  await expect(getRemainingAmount(page)).toHaveText("₱10,000");
  await getButton(page, "Back").click();

  await expect(getByTestId(page, "total-owed")).toHaveText("₱10,000");
  await expect(getByTestId(page, "next-due-row")).toHaveText([/Credit card.*₱10,000.*Jan 15/]);
});

test("a bill takes 4 taps from Home, and a repeated tap on Save saves it once", async ({
  page,
}) => {
  const user = await createUser({ reminderTime: "19:00", reminderLeadDays: 3 });
  await signIn(page, user);
  // The empty state follows the first pull, which brings the reminder preferences.
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();
  await page.evaluate(
    (key) => localStorage.setItem(key, JSON.stringify({ status: "undetermined" })),
    SYSTEM_STATE_KEY,
  );

  await getButton(page, "Add a debt or bill").click();
  await chooseTemplate(page, "electricity");
  await expect(getFormControl(page, "amount")).toBeFocused();
  await page.keyboard.insertText("3,105.80");
  await getFormControl(page, "dueDay").click();
  await page.keyboard.insertText("12");
  await expect(getPreview(page)).toHaveText("₱3,105.80 every 12th. Next due Tue, Jan 12.");
  // Both clicks occur in one task, before React can disable the button.
  await getButton(page, "Save").evaluate((button) => [button.click(), button.click()]);

  await answerDialog(page, "Allow notifications");
  await expect(getRemainingAmount(page)).toHaveText("₱3,105.80");
  await getButton(page, "Back").click();
  await expect(getByTestId(page, "total-owed")).toHaveText("₱3,105.80");
  await expect(getText(page, "All changes synced")).toBeVisible();
  await pollObligations(user).toMatchObject([
    { name: "Electricity", type: "recurring", category: "utility", dueDate: "2027-01-12" },
  ]);
  expect(await listDocuments("reminders", "userId", user.userId)).toMatchObject([
    { firstAt: "2027-01-09T19:00", anchorDueDate: "2027-01-12", leadDays: 3, untilPaid: true },
  ]);
});

test("installments, interest and money lent each ask for their own terms", async ({ page }) => {
  const user = await createUser();
  await seedRecords({ obligations: [buildObligation(user.userId, { payee: "Tita Niña" })] });
  await signIn(page, user);
  const enterTemplate = async (templateId, values, expectedPreview) => {
    await getButton(page, "Add a debt or bill").click();
    await chooseTemplate(page, templateId);
    await fillObligationForm(page, values);
    await expect(getPreview(page)).toHaveText(expectedPreview);
  };
  const saveAndReturn = async () => {
    await saveObligationForm(page);
    await getButton(page, "Back").click();
  };

  await enterTemplate(
    "hulugan",
    {
      amount: 1599,
      installmentCount: 12,
      priorInstallmentCount: 4,
      dueDay: 8,
      shouldRemind: false,
    },
    "₱1,599 every 8th, 8 left, done in August. Next due Fri, Jan 8.",
  );
  await expect(getFormControl(page, "interestRate")).toHaveCount(0);
  await saveAndReturn();

  await enterTemplate(
    "five_six",
    { principal: 5000, installmentCount: 60, shouldRemind: false },
    "₱100 every day, 60 left, done in March. Next due Fri, Jan 8.",
  );
  await saveAndReturn();

  await enterTemplate(
    "sangla",
    { amount: 4000, interestRate: 3, dueDay: 28, shouldRemind: false },
    "₱120 interest every 28th, until it's paid off. Next due Thu, Jan 28.",
  );
  await page.getByRole("radio", { name: "Apr 28" }).click();
  await expect(getPreview(page)).toContainText("₱120 every 28th, then ₱4,120 on Apr 28.");
  await saveAndReturn();

  await enterTemplate(
    "pautang",
    { payee: "nina", amount: 2000 },
    "Owed to you: ₱2,000, with no due date.",
  );
  await getButton(getByTestId(page, "payee-suggestions"), "Tita Niña").click();
  await expect(getReminderSwitch(page)).not.toBeChecked();
  await saveAndReturn();

  // 10,000 + 8 × 1,599 + 6,000 + 4,000; money lent is not part of the total.
  await expect(getByTestId(page, "total-owed")).toHaveText("₱32,792");
  await pollObligations(user).toMatchObject([
    { type: "one_time" },
    {
      type: "installment",
      startBalance: 1_279_200,
      installmentCount: 12,
      priorInstallmentCount: 4,
    },
    { type: "installment", startBalance: 600_000, principal: 500_000, frequency: "daily" },
    { type: "monthly_interest", interestRatePct: 3, interestBasis: "flat", endDate: "2027-04-28" },
    { name: "Pautang kay Tita Niña", payee: "Tita Niña", balanceType: "receivable" },
  ]);
  expect(await listDocuments("reminders", "userId", user.userId)).toEqual([]);
});

test("typed text survives field errors, a change of template and a cancelled discard", async ({
  page,
}) => {
  await signIn(page, await createUser());
  await getButton(page, "Add a debt or bill").click();
  await chooseTemplate(page, "water");
  await getButton(page, "Close").click();
  await expect(getObligationForm(page)).toHaveCount(0);

  await getButton(page, "Add a debt or bill").click();
  const errors = getObligationForm(page).getByRole("alert");
  await fillObligationForm(page, { amount: "10.005", dueDay: 32 });
  await getButton(page, "Save").click();
  await expect(errors).toHaveText([
    "This can't be empty.",
    "Use at most 2 decimals. For thousands, use a comma.",
    "Enter a whole number from 1 to 31.",
  ]);
  await expect(getFormControl(page, "amount")).toHaveValue("10.005");

  await fillObligationForm(page, {
    name: "Maynilad",
    amount: 480,
    dueDay: 31,
    endDate: "2027-01-30",
  });
  await getButton(page, "More options").click();
  await chooseTemplate(page, "water");
  await getButton(page, "Save").click();
  await expect(errors).toHaveText(["This can't be before the first due date."]);
  await expect(getPreview(page)).toContainText("Not saved yet.");
  await fillObligationForm(page, { dueDay: 30 });
  await expect(errors).toHaveCount(0);

  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();
  await expect(getFormControl(page, "name")).toHaveValue("Maynilad");
  await expect(getFormControl(page, "amount")).toHaveValue("480");
  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await expect(getText(page, "Add your first debt or bill")).toBeVisible();
});

test("a form opened at 07:00 in Manila defaults to today, not to the UTC date", async ({
  page,
}) => {
  await page.clock.setSystemTime("2027-01-08T07:00:00+08:00");
  await signIn(page, await createUser());
  await page.goto("/debt-form?templateId=utang&payee=Ate");
  await expect(getFormControl(page, "name")).toHaveValue("Utang kay Ate");

  await fillObligationForm(page, { amount: 500, dueMode: "Exact date" });
  await expect(getFormControl(page, "dueDate")).toHaveValue("2027-01-08");
  await expect(getPreview(page)).toHaveText("₱500 due on Fri, Jan 8.");
  await expect(getReminderSwitch(page)).toBeChecked();
  await fillObligationForm(page, { dueDay: 7 });
  await expect(getPreview(page)).toHaveText("₱500 due on Sun, Feb 7.");
});

test("a new amount and due day keep the paid months and another device's edit", async ({
  page,
}) => {
  const { user, rent } = await openRentForm(page, { payee: "Aling Nena" });

  await fillObligationForm(page, {
    amount: 5500,
    dueDay: 20,
    scope: "It was wrong from the start",
  });
  await expect(getPreview(page)).toContainText("₱1,000 is overdue since Sun, Dec 20, 2026.");
  await fillObligationForm(page, { scope: "From Jan 20", payee: "" });

  const remoteEdit = { endDate: "2027-06-30", updatedAt: rent.updatedAt + 1, revisionId: "remote" };
  await seedRecords({ obligations: [{ ...rent, ...remoteEdit }] });
  await expect(getPreview(page)).toHaveText(
    "₱5,500 every 20th, done in June. Next due Wed, Jan 20. The balance goes from ₱5,000 to ₱5,500.",
  );
  await saveObligationForm(page);

  await expect(getRemainingAmount(page)).toHaveText("₱5,500");
  await pollObligations(user).toMatchObject([
    {
      startBalance: 500_000,
      dueDate: "2026-11-20",
      endDate: "2027-06-30",
      termChanges: [{ fromIndex: 2, amount: 550_000 }],
    },
  ]);
  await pollObligations(user).not.toHaveProperty([0, "payee"]);
});

test("a new frequency ends the bill and starts another with its reminders", async ({ page }) => {
  const { user, rent } = await openRentForm(page);

  await fillObligationForm(page, { amount: 2500, frequency: "Twice a month" });
  await expect(getByTestId(page, "bill-split-notice")).toContainText("A new one starts on Jan 15");
  await expect(getPreview(page)).toHaveText("₱2,500 every 15th and 30th. Next due Fri, Jan 15.");
  await saveObligationForm(page);

  await expect(getRemainingAmount(page)).toHaveText("₱2,500");
  const successorId = page.url().split("/").pop();
  await pollObligations(user).toMatchObject([
    { id: rent.id, startBalance: 500_000, endDate: "2026-12-15" },
    { id: successorId, startBalance: 250_000, frequency: "semi_monthly", dueDate: "2027-01-15" },
  ]);
  await expect
    .poll(() => listDocuments("reminders", "obligationId", successorId))
    .toMatchObject([{ firstAt: "2027-01-12T18:30", anchorDueDate: "2027-01-15" }]);
});
