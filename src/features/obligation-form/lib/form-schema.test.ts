import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { computeLedger } from "@/domain/ledger/compute-ledger";
import { createEditBaseline } from "@/domain/obligations/edit-baseline";
import { findTermsError } from "@/domain/obligations/validate-terms";
import { TEMPLATE_IDS, obligationSchema } from "@/domain/schemas/obligation";

import { rowsArbitrary, termsArbitrary } from "../../../../tests/support/ledger-arbitraries";
import { buildObligation } from "../../../../tests/support/records";
import { describeOutcome } from "./describe-outcome";
import { getFieldLayout } from "./field-layout";
import { createFormSchema, submissionSchema } from "./form-schema";
import { createEditValues } from "./form-values";
import { predictOutcome } from "./predict-outcome";
import { createTemplateValues, deriveValues, getTemplate } from "./templates";

const TODAY = "2027-01-07";
const VALID_TEXT = { amount: "6,000", installmentCount: "12", interestRate: "3", dueDay: "15" };

const predictTerms = (submission) => predictOutcome(submission, undefined, TODAY).terms;
const schema = createFormSchema((submission) => findTermsError(predictTerms(submission)));
const buildValues = (templateId, values) => ({
  ...createTemplateValues(templateId, "", TODAY),
  ...VALID_TEXT,
  ...values,
});
const parseTerms = (templateId, values) =>
  predictTerms(schema.parse(buildValues(templateId, values)));

describe("templates", () => {
  it.each(TEMPLATE_IDS)("%s yields a valid record from at most 6 visible fields", (templateId) => {
    const terms = parseTerms(templateId, {});
    expect(obligationSchema.parse(buildObligation("owner", terms))).toMatchObject({ templateId });
    const { primaryFields } = getFieldLayout(terms.type, getTemplate(templateId).promotedFields);
    expect(primaryFields.length).toBeLessThanOrEqual(6);
  });

  it("derive a 5-6 total, a name from the payee and a card's type", () => {
    expect(deriveValues(buildValues("five_six", { principal: "1,234.58" })).amount).toBe(
      "1,481.50",
    );
    expect(deriveValues(buildValues("utang", { payee: " Ate " })).name).toBe("Utang kay Ate");
    expect(deriveValues(buildValues("utang", { payee: "A".repeat(60) })).name).toBe("Utang");
    expect(deriveValues(buildValues(null, { category: "credit_card" })).type).toBe("one_time");
  });
});

describe("the form schema", () => {
  it.each([
    ["water", { name: " " }, "name", "can't be empty"],
    ["water", { name: "A".repeat(61) }, "name", "60 characters"],
    ["water", { amount: "0" }, "amount", "more than ₱0"],
    ["water", { dueDay: "0" }, "dueDay", "1 to 31"],
    ["water", { dueMode: "date", dueDate: "2101-01-01" }, "dueDate", "1990 to 2100"],
    ["water", { endDate: "2027-01-14" }, "endDate", "before the first due"],
    ["hulugan", { installmentCount: "1001" }, "installmentCount", "1 to 1000"],
    ["hulugan", { priorInstallmentCount: "12" }, "priorInstallmentCount", "0 to 11"],
    ["hulugan", { amount: "999,999,999" }, "amount", "add up to at most"],
    ["hulugan", { amount: "0.11", amountMode: "total" }, "amount", "less than ₱0.01"],
    ["hulugan", { installmentCount: "1000" }, "dueDay", "1990 to 2100"],
    ["sangla", { interestRate: "" }, "interestRate", "Enter a rate"],
    ["sangla", { interestRate: "1.2345678" }, "interestRate", "6 decimals"],
    ["sangla", { interestRate: "100.1" }, "interestRate", "at most 100%"],
    ["government_loan", { interestRate: "0.000001" }, "interestRate", "more than 0%"],
  ])("refuses %s with %j", (templateId, values, fieldName, expectedText) => {
    expect(schema.safeParse(buildValues(templateId, values)).error.issues).toMatchObject([
      { path: [fieldName], message: expect.stringContaining(expectedText) },
    ]);
  });

  it("neither validates nor stores the fields of another type", () => {
    expect(parseTerms("water", { interestRate: "x", principal: "5" })).toMatchObject({
      interestRatePct: undefined,
      installmentCount: undefined,
      principal: undefined,
    });
  });

  it.each([
    ["10", "year", 0.833333],
    ["8%", "year", 0.666667],
    ["10.5", "year", 0.875],
    ["2,5", "month", 2.5],
  ])("converts %s per %s to %d per month", (interestRate, ratePeriod, interestRatePct) => {
    expect(parseTerms("sangla", { interestRate, ratePeriod })).toMatchObject({ interestRatePct });
  });

  it("stores an obligation unchanged when its form is saved unedited", async () => {
    await fc.assert(
      fc.asyncProperty(termsArbitrary, rowsArbitrary, (terms, rows) => {
        const obligation = buildObligation("owner", terms);
        const baseline = createEditBaseline(obligation, rows, TODAY);
        const submission = submissionSchema.parse(createEditValues(baseline));
        expect(predictOutcome(submission, { obligation, rows, baseline }, TODAY).terms).toEqual(
          obligation,
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe("the live sentence", () => {
  it.each([
    ["credit_card", {}, "₱6,000 due on Fri, Jan 15."],
    ["pautang", {}, "Owed to you: ₱6,000, with no due date."],
    [
      "rent",
      { frequency: "semi_monthly", dueDay: "31" },
      "₱6,000 every 15th and 31st.\nNext due Sun, Jan 31.",
    ],
    [
      "rent",
      { dueMode: "date", dueDate: "2026-12-05" },
      "₱6,000 every 5th.\n₱12,000 is overdue since Sat, Dec 5, 2026.",
    ],
    ["paluwagan", {}, "₱6,000 every Thursday, 12 left, done in March.\nNext due Thu, Jan 7."],
    ["sangla", { endDate: "2027-01-15" }, "₱6,180 due on Fri, Jan 15."],
    [
      "sangla",
      { scheduledPayment: "100" },
      "₱100 every 15th, which isn't enough to pay it off.\nNext due Fri, Jan 15.",
    ],
    // The annuity for ₱20,000 over 24 months at 10% a year is ₱922.90.
    [
      "government_loan",
      { amount: "20,000", interestRate: "10", scheduledPayment: "922.90" },
      "₱922.90 every 15th, done in December 2028.\nNext due Fri, Jan 15.",
    ],
  ])("describes %s with %j", (templateId, values, expectedText) => {
    const terms = parseTerms(templateId, values);
    expect(describeOutcome(terms, computeLedger(terms, [], TODAY), undefined, TODAY)).toBe(
      expectedText,
    );
  });
});
