import { z } from "zod";

import {
  amountSchema,
  calendarDateSchema,
  deletableRecordShape,
  idSchema,
  nameSchema,
} from "./fields";

export const BUDGET_FREQUENCIES = ["once", "weekly", "semi_monthly", "monthly"] as const;

export const budgetEntrySchema = z.object({
  ...deletableRecordShape,
  ownerId: idSchema,
  kind: z.enum(["income", "expense"]),
  name: nameSchema,
  amount: amountSchema,
  frequency: z.enum(BUDGET_FREQUENCIES),
  startDate: calendarDateSchema,
  /** The unclamped day of month, when `startDate` falls in a shorter month. */
  dueDay: z.int().min(1).max(31).optional(),
  endDate: calendarDateSchema.optional(),
});

export type BudgetEntry = z.infer<typeof budgetEntrySchema>;
