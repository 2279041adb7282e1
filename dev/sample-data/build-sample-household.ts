import {
  type CalendarDate,
  addDays,
  getDateInMonth,
  getMonthIndex,
  toInstant,
} from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { listDues } from "@/domain/ledger/list-dues";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Reminder } from "@/domain/schemas/reminder";
import type { Share } from "@/domain/schemas/share";

import type { TestLogin } from "../test-logins";
import { type SampleObligation, listSampleObligations } from "./sample-obligations";

type Member = Pick<TestLogin, "userId" | "email" | "displayName">;

export interface SampleHousehold {
  obligations: Obligation[];
  payments: Payment[];
  reminders: Reminder[];
  budgetEntries: BudgetEntry[];
  shares: Share[];
}

const BUDGET_ENTRIES: Pick<BudgetEntry, "kind" | "name" | "amount" | "frequency">[] = [
  { kind: "income", name: "Sweldo", amount: 2_350_000, frequency: "semi_monthly" },
  { kind: "expense", name: "Palengke and groceries", amount: 220_000, frequency: "weekly" },
  { kind: "expense", name: "Pamasahe", amount: 240_000, frequency: "monthly" },
  { kind: "expense", name: "Baon ni Bea", amount: 150_000, frequency: "monthly" },
];

function listRows(
  { fields, rows, isPaidToDate }: SampleObligation,
  today: CalendarDate,
): NonNullable<SampleObligation["rows"]> {
  if (rows) return rows;
  const { dueRuns } = computeLedger(fields, [], fields.dueDate ?? today);
  const pastDues = listDues(fields, dueRuns, {
    throughDate: addDays(today, isPaidToDate ? -1 : -3),
  });
  return pastDues.map(({ amount, date }) => ({ amount, paidOn: date, targetDueDate: date }));
}

/** Returns the records of `owner`'s household by collection, dated relative to `today`. */
export function buildSampleHousehold(
  owner: Member,
  partner: Member,
  today: CalendarDate,
): SampleHousehold {
  const ownerId = owner.userId;
  const startDate = getDateInMonth(getMonthIndex(today) - 6, 15);
  const stampRecord = (
    suffix: string,
    date: CalendarDate,
  ): Pick<Obligation, "id" | "createdAt" | "updatedAt" | "revisionId" | "deleted"> => {
    const createdAt = toInstant(date, "09:00").getTime();
    return {
      id: `${ownerId}-${suffix}`,
      createdAt,
      updatedAt: createdAt,
      revisionId: "sample",
      deleted: false,
    };
  };
  const budgetEntries = BUDGET_ENTRIES.map((entry, index) => ({
    ...stampRecord(`budget-${index}`, startDate),
    ownerId,
    startDate,
    ...entry,
  }));
  const household: SampleHousehold = {
    obligations: [],
    payments: [],
    reminders: [],
    budgetEntries,
    shares: [],
  };

  for (const sample of listSampleObligations(today)) {
    const rows = listRows(sample, today);
    const stamp = stampRecord(
      sample.fields.templateId ?? "cleared",
      addDays(rows[0]?.paidOn ?? today, -10),
    );
    const { id: obligationId, createdAt } = stamp;
    const memberNames = { [ownerId]: owner.displayName, [partner.userId]: partner.displayName };
    const access = sample.isShared && {
      memberIds: [partner.userId],
      payerIds: [partner.userId],
      memberNames,
    };
    household.obligations.push({ ...stamp, ownerId, ...sample.fields, ...access });

    rows.forEach((row, index) => {
      household.payments.push({
        id: `${obligationId}-${index}`,
        obligationId,
        obligationOwnerId: ownerId,
        kind: "payment",
        origin: "import",
        recordedBy: sample.isShared && index % 2 === 0 ? partner.userId : ownerId,
        method: row.kind ? undefined : sample.method,
        createdAt: toInstant(row.paidOn, "12:00").getTime(),
        ...row,
      });
    });
    if (sample.fields.dueDate) {
      const firstAt = `${addDays(sample.fields.dueDate, -2)}T09:00`;
      household.reminders.push({
        ...stamp,
        obligationId,
        userId: ownerId,
        firstAt,
        anchorDueDate: sample.fields.dueDate,
        repeat: "daily",
        leadDays: 2,
        untilPaid: true,
        active: true,
      });
    }
    if (sample.isShared) {
      household.shares.push({
        id: obligationId,
        obligationId,
        obligationName: sample.fields.name,
        ownerId,
        ownerName: owner.displayName,
        memberEmail: partner.email,
        memberId: partner.userId,
        role: "payer",
        status: "accepted",
        createdAt,
      });
    }
  }
  return household;
}
