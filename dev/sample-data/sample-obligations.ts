import { type CalendarDate, addDays, addMonths, getDayOfMonth } from "@/domain/calendar-date";
import type { Draft } from "@/domain/schemas/fields";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

export interface SampleObligation {
  fields: Omit<Draft<Obligation>, "id" | "ownerId" | "createdAt" | "deleted">;
  method: string;
  /** The partner is a payer on it and records every second payment. */
  isShared?: boolean;
  /** Its rows. Without them, each due more than two days past is paid on its date. */
  rows?: (Pick<Payment, "amount" | "paidOn"> & Partial<Payment>)[];
  /** Its rows include the dues of the last two days. */
  isPaidToDate?: boolean;
}

/** Returns one obligation per template and a cleared debt, with about six months of history. */
export function listSampleObligations(today: CalendarDate): SampleObligation[] {
  const getDate = (dayOffset: number): CalendarDate => addDays(today, dayOffset);
  /** A schedule with a due `dayOffset` days from today, which began `monthCount` months before that. */
  const buildSchedule = (
    dayOffset: number,
    monthCount = 6,
  ): Pick<Obligation, "dueDate" | "dueDay"> => ({
    dueDate: addMonths(getDate(dayOffset), -monthCount),
    dueDay: getDayOfMonth(getDate(dayOffset)),
  });

  return [
    {
      method: "gcash",
      isShared: true,
      fields: {
        templateId: "electricity",
        name: "Electricity",
        payee: "Visayan Electric",
        category: "utility",
        type: "recurring",
        startBalance: 310_580,
        ...buildSchedule(5),
      },
    },
    {
      method: "payment_center",
      fields: {
        templateId: "water",
        name: "Water",
        payee: "MCWD",
        category: "utility",
        type: "recurring",
        startBalance: 48_000,
        ...buildSchedule(-2, 5),
      },
    },
    {
      method: "maya",
      isShared: true,
      fields: {
        templateId: "internet",
        name: "Internet",
        category: "utility",
        type: "recurring",
        startBalance: 149_900,
        ...buildSchedule(13),
      },
    },
    {
      method: "bank",
      isShared: true,
      fields: {
        templateId: "rent",
        name: "Rent",
        payee: "Aling Nena",
        category: "other",
        type: "recurring",
        startBalance: 700_000,
        termChanges: [{ fromIndex: 4, amount: 750_000 }],
        ...buildSchedule(27),
      },
    },
    {
      method: "bank",
      fields: {
        templateId: "tuition",
        name: "Tuition ni Bea",
        category: "other",
        type: "installment",
        startBalance: 2_500_000,
        installmentCount: 10,
        ...buildSchedule(11),
      },
    },
    {
      method: "bank",
      fields: {
        templateId: "insurance",
        name: "Life insurance",
        category: "other",
        type: "recurring",
        frequency: "quarterly",
        startBalance: 300_050,
        ...buildSchedule(44),
      },
    },
    {
      method: "gcash",
      fields: {
        templateId: "subscription",
        name: "Streaming",
        category: "subscription",
        type: "recurring",
        startBalance: 24_900,
        ...buildSchedule(24),
      },
    },
    {
      method: "bank",
      fields: {
        templateId: "credit_card",
        name: "Credit card",
        category: "credit_card",
        type: "one_time",
        startBalance: 2_600_000,
        dueDate: getDate(-165),
        statement: { issuedOn: getDate(-3), dueDate: getDate(18), minimumDue: 95_000 },
      },
      rows: [-165, -134, -104, -73, -43, -12].flatMap((dayOffset) => [
        { amount: 250_000, paidOn: getDate(dayOffset) },
        {
          kind: "charge" as const,
          amount: 115_000,
          paidOn: getDate(dayOffset + 6),
          note: "Groceries",
        },
      ]),
    },
    {
      method: "gcash",
      fields: {
        templateId: "hulugan",
        name: "Phone hulugan",
        category: "installment",
        type: "installment",
        principal: 1_499_000,
        startBalance: 1_918_800,
        installmentCount: 12,
        ...buildSchedule(1, 4),
      },
    },
    {
      method: "bank",
      fields: {
        templateId: "government_loan",
        name: "SSS salary loan",
        payee: "SSS",
        category: "loan",
        type: "monthly_interest",
        startBalance: 2_000_000,
        interestRatePct: 0.666667,
        interestBasis: "diminishing",
        scheduledPaymentAmount: 90_455,
        ...buildSchedule(23),
      },
    },
    {
      method: "cash",
      isPaidToDate: true,
      fields: {
        templateId: "five_six",
        name: "5-6 for the store",
        payee: "Mang Boy",
        category: "personal_loan",
        type: "installment",
        frequency: "weekly",
        principal: 500_000,
        startBalance: 600_000,
        installmentCount: 12,
        dueDate: getDate(-50),
      },
    },
    {
      method: "cash",
      fields: {
        templateId: "sangla",
        name: "Sangla: ring",
        category: "loan",
        type: "monthly_interest",
        startBalance: 400_000,
        interestRatePct: 3,
        interestBasis: "diminishing",
        endDate: addMonths(getDate(21), 1),
        ...buildSchedule(21, 2),
      },
    },
    {
      method: "cash",
      isPaidToDate: true,
      fields: {
        templateId: "paluwagan",
        name: "Office paluwagan",
        payee: "Ate Liza",
        category: "other",
        type: "installment",
        frequency: "semi_monthly",
        startBalance: 800_000,
        installmentCount: 16,
        ...buildSchedule(8, 5),
      },
    },
    {
      method: "gcash",
      fields: {
        templateId: "utang",
        name: "Utang kay Ate",
        payee: "Ate Liza",
        category: "personal_loan",
        type: "one_time",
        startBalance: 1_500_000,
        notes: "For Nanay's medicine. No interest.",
      },
      rows: [
        { amount: 300_000, paidOn: getDate(-80) },
        { amount: 200_000, paidOn: getDate(-18) },
      ],
    },
    {
      method: "cash",
      fields: {
        templateId: "pautang",
        name: "Pautang kay Jun",
        payee: "Jun",
        category: "personal_loan",
        type: "one_time",
        balanceType: "receivable",
        startBalance: 300_000,
        dueDate: getDate(16),
      },
      rows: [{ amount: 100_000, paidOn: getDate(-9) }],
    },
    {
      method: "payment_center",
      fields: {
        name: "Washing machine",
        category: "installment",
        type: "installment",
        startBalance: 780_000,
        installmentCount: 4,
        ...buildSchedule(9),
      },
    },
  ];
}
