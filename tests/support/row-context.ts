import { paymentSchema } from "@/domain/schemas/payment";

import { buildObligation, buildPayment } from "./records";

export const TODAY = "2027-01-07";
export const BILL_TERMS = { type: "recurring", startBalance: 48_000, dueDate: "2027-01-12" };

/** The context of user `owner` on `TODAY`, with rows that have the ids `row-0`, `row-1` and so on. */
export function createRowContext(obligationFields = {}, rowFields = []) {
  const obligation = buildObligation("owner", obligationFields);
  const payments = rowFields.map((fields, index) =>
    buildPayment(obligation, { id: `row-${index}`, ...fields }),
  );
  return { obligation, payments, userId: "owner", today: TODAY, currentTime: Date.UTC(2027, 0, 7) };
}

/** Applies `changes` as the store and sync do: rows are validated, and a stored id is skipped. */
export function applyChanges(context, { rows, obligation = context.obligation }) {
  const newRows = rows
    .filter((row) => !context.payments.some(({ id }) => id === row.id))
    .map((row) => paymentSchema.parse(row));
  return {
    ...context,
    obligation,
    payments: [...context.payments, ...newRows],
    currentTime: context.currentTime + 1,
  };
}
