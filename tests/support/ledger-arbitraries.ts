import * as fc from "fast-check";

import { addDays } from "@/domain/calendar-date";
import { FREQUENCIES } from "@/domain/schemas/obligation";

export const LAST_ROW_DATE = "2027-01-07";

const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map((dayCount) => addDays(LAST_ROW_DATE, dayCount));
const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const amount = fc.integer({ min: 1, max: 400_000 });
const rate = fc.integer({ min: 1, max: 20_000_000 }).map((value) => value / 1e6);
const commonFields = {
  startBalance: fc.integer({ min: 100, max: 3_000_000 }),
  dueDate: createDateArbitrary(-300, 40),
};
const frequency = fc.constantFrom(...FREQUENCIES);
const fromIndex = fc.integer({ min: 1, max: 8 });

/** Terms of the three types whose balance can reach zero by paying `payoffAmount`. */
export const debtTermsArbitrary = fc.oneof(
  fc.record({
    ...commonFields,
    type: fc.constant("one_time"),
    dueDate: makeOptional(commonFields.dueDate),
    statement: makeOptional(
      fc.record({
        issuedOn: createDateArbitrary(-120, -60),
        dueDate: createDateArbitrary(-59, 10),
        minimumDue: amount,
      }),
    ),
  }),
  fc.record({
    ...commonFields,
    type: fc.constant("installment"),
    frequency,
    installmentCount: fc.integer({ min: 4, max: 40 }),
    priorInstallmentCount: fc.nat(3),
  }),
  fc.record({
    ...commonFields,
    type: fc.constant("monthly_interest"),
    interestRatePct: rate,
    interestBasis: fc.constantFrom("flat", "diminishing"),
    scheduledPaymentAmount: makeOptional(amount),
    endDate: makeOptional(createDateArbitrary(-100, 400)),
    termChanges: fc.array(fc.record({ fromIndex, interestRatePct: rate }), { maxLength: 1 }),
  }),
);

export const termsArbitrary = fc.oneof(
  { weight: 3, arbitrary: debtTermsArbitrary },
  fc.record({
    ...commonFields,
    type: fc.constant("recurring"),
    frequency,
    endDate: makeOptional(createDateArbitrary(40, 400)),
    termChanges: fc.array(fc.record({ fromIndex, amount }), { maxLength: 1 }),
  }),
);

export const rowArbitrary = fc.record({
  kind: fc.constantFrom("payment", "payment", "waiver", "charge"),
  amount,
  paidOn: createDateArbitrary(-320, 0),
});

export const rowsArbitrary = fc
  .array(rowArbitrary, { maxLength: 12 })
  .map((rows) => rows.map((row, index) => ({ ...row, id: `row-${index}` })));

/** A day on or after every generated row. */
export const todayArbitrary = createDateArbitrary(0, 70);
