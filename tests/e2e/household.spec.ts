import { TEMPLATE_IDS } from "@/domain/schemas/obligation";

import { createUser } from "../support/emulator-admin";
import { expect, getButton, getByTestId, openTab, signIn, test } from "./support/app";
import { addBudgetEntry } from "./support/budget";
import {
  expectDetail,
  expectHomeTotals,
  expectTotals,
  moveClock,
  openByName,
  recordPayments,
} from "./support/household";
import { addObligation } from "./support/obligation-form";
import { getRemainingAmount, submitForm } from "./support/payments";
import { getShareRows, openSharedTab, submitInvite } from "./support/sharing";

// Every expected figure is a literal, derived in the comment beside it without the app's code.

const VALUES_BY_TEMPLATE = {
  electricity: { amount: "3,105.80", dueDay: 12 },
  water: { amount: 480, dueDay: 20 },
  internet: { amount: 1699, dueDay: 25 },
  rent: { amount: 6000, dueDay: 31 },
  // 3,333.33 + 3,333.33 + 3,333.34.
  tuition: { amountMode: "Total", amount: 10_000, installmentCount: 3, dueDay: 15 },
  insurance: { amount: 2400, frequency: "Quarterly", dueDate: "2027-02-10" },
  subscription: { amount: 1490, frequency: "Yearly", dueDate: "2027-01-18" },
  credit_card: { amount: 10_000, dueDay: 15 },
  // 8 × 1,599 = 12,792.
  hulugan: { amount: 1599, installmentCount: 12, priorInstallmentCount: 4, dueDay: 8 },
  // 10% a year on the diminishing balance: a month's interest is the balance ÷ 120.
  government_loan: { amount: 20_000, interestRate: 10, scheduledPayment: 1000, dueDay: 28 },
  // 5,000 × 6 ÷ 5 = 6,000: 150 a day from Jan 8 to Feb 16.
  five_six: { principal: 5000, installmentCount: 40 },
  // 3% × 4,000 = 120 a month.
  sangla: { amount: 4000, interestRate: 3, dueDay: 28 },
  // 10 × 500, on the Saturdays from Jan 9 to Mar 13.
  paluwagan: { amount: 500, installmentCount: 10, dueDate: "2027-01-09" },
  utang: { payee: "Ate", amount: 5000 },
  pautang: { payee: "Ben", amount: 2000 },
};

async function enterHousehold(page) {
  expect(Object.keys(VALUES_BY_TEMPLATE)).toEqual(TEMPLATE_IDS);
  for (const [templateId, values] of Object.entries(VALUES_BY_TEMPLATE)) {
    await addObligation(page, templateId, values);
    await getButton(page, "Back").click();
  }
  // Each month has 2 × 25,000 − 2,000 × 52 ÷ 12 = 50,000 − 8,666.67 = 41,333.33 before dues.
  await openTab(page, "Budget");
  await addBudgetEntry(page, {
    kind: "income",
    name: "Sweldo",
    amount: "25,000",
    choices: ["Twice a month", "15th and 30th"],
  });
  await addBudgetEntry(page, {
    kind: "expense",
    name: "Palengke",
    amount: "2,000",
    choices: ["Weekly"],
  });
  await expectTotals(page, {
    // Bills: 3,105.80 + 480 + 1,699 + 6,000 + 2,400 + 1,490 = 15,174.80.
    // Debts: 10,000 + 10,000 + 12,792 + 20,000 + 6,000 + 4,000 + 5,000 + 5,000 = 72,792.
    totalOwed: "₱87,966.80",
    paidThisMonth: "₱0",
    // Dues: 12,774.80 (the bills but insurance) + 3,333.33 + 10,000 + 1,599 + 1,000 + 24 × 150
    // + 120 + 4 × 500 = 34,427.13, taken from 41,333.33.
    leftAfterDues: "₱6,906.20",
    freeToSpend: "₱6,906.20",
  });
}

async function shareUtilities(ownerPage, partnerPage, partnerEmail) {
  await openByName(ownerPage, "Electricity");
  await getButton(ownerPage, "Invite").click();
  await getButton(ownerPage, "Share other debts and bills too").click();
  for (const name of ["Water", "Internet"]) await ownerPage.getByRole("checkbox", { name }).click();
  await submitInvite(ownerPage, partnerEmail, "Payer");
  await expect(getShareRows(ownerPage)).toContainText("Pending");
  // The share can arrive before the reply that clears the form; until then, Close asks to discard.
  await expect(ownerPage.getByLabel("Their email")).toHaveValue("");
  await getButton(ownerPage, "Close").click();
  await getButton(ownerPage, "Back").click();

  await openSharedTab(partnerPage);
  await getByTestId(partnerPage, "invites-link").click();
  await getButton(partnerPage, /^Accept/).click();
  await getButton(partnerPage, "See what's shared with me").click();
  // 3,105.80 + 480 + 1,699.
  await expect(getByTestId(partnerPage, "shared-total")).toHaveText("₱5,284.80");
}

async function enterCardStatement(page) {
  await openByName(page, "Credit card");
  await getButton(page, "Enter statement").click();
  await submitForm(page, {
    "Statement balance": "10,350",
    "Minimum due": "500",
    "Statement date": "2027-01-20",
    "Payment due date": "2027-02-10",
  });
  await expect(getRemainingAmount(page)).toHaveText("₱10,350");
  await getButton(page, "Back").click();
}

// A payment is [name, amount, expectedRemaining, answer?]. A settled bill shows its next period.
const JANUARY = {
  date: "2027-01-28",
  dateHeading: "Thursday, Jan 28",
  runOwnerSteps: enterCardStatement,
  partnerPayments: [
    ["Electricity", "3,250.45", "₱3,105.80", "Yes, ₱3,250.45 settles it"],
    ["Water", "480", "₱480"],
    ["Internet", "1,699", "₱1,699"],
  ],
  partnerPaid: "₱5,429.45", // 3,250.45 + 480 + 1,699
  ownerPayments: [
    ["Rent", "6,000", "₱6,000"],
    ["Tuition", "3,333.33", "₱6,666.67"],
    ["Subscription", "1,490", "₱1,490"],
    ["Hulugan", "1,599", "₱11,193"], // 7 × 1,599
    ["SSS", "1,000", "₱19,166.67"], // 20,000 + 166.67 − 1,000
    ["5-6", "3,150", "₱2,850"], // 21 days paid, 19 × 150 left
    ["Sangla", "120", "₱4,000"], // 4,000 + 120 − 120
  ],
  expectedTotals: {
    // 6,666.67 + 2,400 (insurance) + 10,350 + 11,193 + 19,166.67 + 2,850 + 4,000 + 5,000 + 5,000.
    totalOwed: "₱66,626.34",
    // 6,000 + 3,333.33 + 1,490 + 1,599 + 1,000 + 3,150 + 120.
    paidThisMonth: "₱16,692.33",
    // 41,333.33 − 3 × 150 (5-6) − 4 × 500 (paluwagan).
    leftAfterDues: "₱38,883.33",
    freeToSpend: "₱22,191", // 38,883.33 − 16,692.33
  },
};

const FEBRUARY = {
  date: "2027-02-28",
  dateHeading: "Sunday, Feb 28",
  // Due day 31 falls on the last day of February.
  runOwnerSteps: (page) => expectDetail(page, "Rent", { "next-due": "Today₱6,000" }),
  partnerPayments: [
    ["Electricity", "3,105.80", "₱3,105.80"],
    ["Internet", "1,000", "₱699", "No, ₱699 is still due"],
  ],
  partnerPaid: "₱4,105.80", // 3,105.80 + 1,000
  ownerPayments: [
    ["Rent", "6,000", "₱6,000"],
    ["Insurance", "2,400", "₱2,400"],
    ["Credit card", "2,000", "₱8,350"], // Covers the minimums of Feb 10 and Mar 10
    ["SSS", "1,000", "₱18,326.39"], // 19,166.67 + 159.72 − 1,000
    ["5-6", "2,850", "₱0"],
    ["Paluwagan", "4,000", "₱1,000"], // 8 of 10 turns
  ],
  expectedTotals: {
    // 480 (water) + 699 + 6,666.67 + 8,350 + 11,193 + 18,326.39 + 4,000 + 1,000 + 5,000.
    totalOwed: "₱55,715.06",
    // 6,000 + 2,400 + 2,000 + 1,000 + 2,850 + 4,000.
    paidThisMonth: "₱18,250",
    // 41,333.33 − 480 − 699 − 3,333.33 (tuition) − 1,599 (hulugan) − 120 (sangla).
    leftAfterDues: "₱35,102",
    freeToSpend: "₱16,852", // 35,102 − 18,250
  },
};

const MARCH = {
  date: "2027-03-28",
  dateHeading: "Sunday, Mar 28",
  // February's unpaid 120 is posted, and today's 120 is not yet.
  runOwnerSteps: (page) =>
    expectDetail(page, "Sangla", {
      "balance-card": "₱4,120₱4,240 with today's interest",
      "overdue-since": "Feb 28 · 28 days late₱120",
    }),
  partnerPayments: [
    ["Electricity", "2,980.10", "₱3,105.80", "Yes, ₱2,980.10 settles it"],
    ["Water", "960", "₱480"], // February and March
    ["Internet", "2,398", "₱1,699"], // 699 + 1,699
  ],
  partnerPaid: "₱6,338.10", // 2,980.10 + 960 + 2,398
  ownerPayments: [
    ["Tuition", "6,666.67", "₱0"],
    ["Hulugan", "3,198", "₱7,995"], // 5 × 1,599
    ["SSS", "1,000", "₱17,479.11"], // 18,326.39 + 152.72 − 1,000
    ["Sangla", "4,240", "₱0"],
    ["Pautang", "750.50", "₱1,249.50"], // 2,000 − 750.50
  ],
  expectedTotals: {
    // 6,000 (rent) + 8,350 + 7,995 + 17,479.11 + 1,000 + 5,000.
    totalOwed: "₱45,824.11",
    // 6,666.67 + 3,198 + 1,000 + 4,240; money received is not a payment.
    paidThisMonth: "₱15,104.67",
    // 41,333.33 − 6,000 (rent) − 2 × 500 (paluwagan).
    leftAfterDues: "₱34,333.33",
    freeToSpend: "₱19,228.66", // 34,333.33 − 15,104.67
  },
};

async function runPartnerMonth(page, month) {
  await moveClock(page, month.date, month.dateHeading);
  await recordPayments(page, month.partnerPayments);
  // Shared bills are not part of a member's total owed.
  await expectHomeTotals(page, "₱0", month.partnerPaid);
}

async function runOwnerMonth(page, month) {
  await moveClock(page, month.date, month.dateHeading);
  await month.runOwnerSteps(page);
  await recordPayments(page, month.ownerPayments);
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("household: all 15 templates and a paying partner stay right to the centavo for three months", async ({
  page,
  openDevice,
}) => {
  test.slow();
  const [owner, partner] = await Promise.all([createUser(), createUser({ displayName: "Jose" })]);
  const partnerPage = await openDevice();
  await Promise.all([signIn(page, owner), signIn(partnerPage, partner)]);
  await test.step("entry", () => enterHousehold(page));
  await test.step("sharing", () => shareUtilities(page, partnerPage, partner.email));

  for (const month of [JANUARY, FEBRUARY, MARCH])
    await test.step(month.date, async () => {
      await Promise.all([runOwnerMonth(page, month), runPartnerMonth(partnerPage, month)]);
      await expectTotals(page, month.expectedTotals);
    });

  await expect(getByTestId(page, "owed-to-you")).toContainText("₱1,249.50");
  await expect(getByTestId(page, "next-due-row")).toHaveText([
    /Paluwagan₱1,000.*22 days late/, // Since Mar 6
    /Rent₱6,000.*Mar 31/,
    /Hulugan₱1,599.*Apr 8/,
    /Credit card₱500.*Apr 10/,
    /Electricity₱3,105.80.*Apr 12/,
  ]);
  await expectDetail(page, "Electricity", {
    "obligation-detail": "Paid by Jose",
    "total-paid": "₱9,336.35", // 3,250.45 + 3,105.80 + 2,980.10
  });
});
