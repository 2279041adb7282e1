import { z } from "zod";

import { LIMITS } from "@/domain/limits";

import {
  amountSchema,
  calendarDateSchema,
  deletableRecordShape,
  idSchema,
  nameSchema,
  notesSchema,
} from "./fields";

export const CATEGORIES = [
  "personal_loan",
  "loan",
  "credit_card",
  "utility",
  "subscription",
  "installment",
  "other",
] as const;
export const OBLIGATION_TYPES = [
  "one_time",
  "recurring",
  "installment",
  "monthly_interest",
] as const;
export const FREQUENCIES = [
  "daily",
  "weekly",
  "semi_monthly",
  "monthly",
  "quarterly",
  "yearly",
] as const;
export const TEMPLATE_IDS = [
  "electricity",
  "water",
  "internet",
  "rent",
  "tuition",
  "insurance",
  "subscription",
  "credit_card",
  "hulugan",
  "government_loan",
  "five_six",
  "sangla",
  "paluwagan",
  "utang",
  "pautang",
] as const;

const interestRateSchema = z
  .number()
  .positive()
  .max(LIMITS.interestRatePct)
  .refine((rate) => Number(rate.toFixed(6)) === rate);

const termChangeSchema = z.object({
  fromIndex: z.int().min(0),
  amount: amountSchema.optional(),
  interestRatePct: interestRateSchema.optional(),
});

const statementSchema = z.object({
  issuedOn: calendarDateSchema,
  dueDate: calendarDateSchema,
  minimumDue: z.int().min(0).max(LIMITS.amountCentavos),
  /** Charges − credits of the earlier rows and the adjustment, at which they match the bank's balance. */
  netAmount: z.int().optional(),
});

/** Fields that only Cloud Functions write. */
export const obligationServerShape = {
  /** Users with an accepted share; never the owner. */
  memberIds: z.array(idSchema).optional(),
  /** The subset of `memberIds` that may record payments. */
  payerIds: z.array(idSchema).optional(),
  /** Display names by uid of the owner and of present and former members. */
  memberNames: z.record(z.string(), z.string()).optional(),
  /** Payments that the owner or a payer kept after they were flagged as a possible double. */
  keptPaymentIds: z.array(idSchema).optional(),
};

/** An absent optional field has the default that docs/money-rules.md gives. */
export const obligationSchema = z
  .object({
    ...deletableRecordShape,
    ownerId: idSchema,
    name: nameSchema,
    category: z.enum(CATEGORIES),
    type: z.enum(OBLIGATION_TYPES),
    /** The template that it was entered with, which selects its icon. */
    templateId: z.enum(TEMPLATE_IDS).optional(),
    balanceType: z.enum(["payable", "receivable"]).optional(),
    payee: nameSchema.optional(),
    startBalance: amountSchema,
    principal: amountSchema.optional(),
    dueDate: calendarDateSchema.optional(),
    dueDay: z.int().min(1).max(31).optional(),
    frequency: z.enum(FREQUENCIES).optional(),
    endDate: calendarDateSchema.optional(),
    /** The bill that replaced this one when its frequency changed. The server copies the shares to it. */
    successorId: idSchema.optional(),
    termChanges: z.array(termChangeSchema).max(LIMITS.termChangeCount).optional(),
    installmentCount: z.int().min(1).max(LIMITS.installmentCount).optional(),
    priorInstallmentCount: z.int().min(0).optional(),
    interestRatePct: interestRateSchema.optional(),
    interestBasis: z.enum(["flat", "diminishing"]).optional(),
    scheduledPaymentAmount: amountSchema.optional(),
    statement: statementSchema.optional(),
    notes: notesSchema.optional(),
    archived: z.boolean().optional(),
    ...obligationServerShape,
  })
  .refine(
    (value) => value.type === "one_time" || value.dueDate !== undefined,
    "dueDate is required unless type is one_time",
  )
  .refine(
    (value) =>
      value.type !== "installment" ||
      (value.installmentCount ?? 0) > (value.priorInstallmentCount ?? 0),
    "installmentCount must exceed priorInstallmentCount when type is installment",
  )
  .refine(
    (value) => value.type !== "monthly_interest" || value.interestRatePct !== undefined,
    "interestRatePct is required when type is monthly_interest",
  );

export type Obligation = z.infer<typeof obligationSchema>;
export type Category = (typeof CATEGORIES)[number];
export type ObligationType = (typeof OBLIGATION_TYPES)[number];
export type Frequency = (typeof FREQUENCIES)[number];
export type TemplateId = (typeof TEMPLATE_IDS)[number];
export type TermChange = z.infer<typeof termChangeSchema>;
export type Statement = z.infer<typeof statementSchema>;
