import { z } from "zod";

import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from "./fields";

/** Values of `method` that have a translated label. Any other value is the user's own text. */
export const PAYMENT_METHODS = ["cash", "gcash", "maya", "bank", "payment_center"] as const;

/** One append-only ledger row. A `void` repeats the `amount` of the row that it cancels. */
export const paymentSchema = z
  .object({
    id: idSchema,
    obligationId: idSchema,
    obligationOwnerId: idSchema,
    recordedBy: idSchema,
    kind: z.enum(["payment", "waiver", "charge", "void"]),
    amount: amountSchema,
    paidOn: calendarDateSchema,
    method: nameSchema.optional(),
    note: notesSchema.optional(),
    /** The action that generated a `charge` or `waiver`; absent when the user entered it directly. */
    reason: z.enum(["statement", "skip", "close", "bill_difference", "fee"]).optional(),
    voidedPaymentId: idSchema.optional(),
    /** The `nextDue` date that the recorder saw. The ledger ignores it. */
    targetDueDate: calendarDateSchema.optional(),
    /** Set on rows written in bulk, for which no push is sent. */
    origin: z.enum(["restore", "import"]).optional(),
    createdAt: timestampSchema,
  })
  .refine(
    (row) => (row.kind === "void") === (row.voidedPaymentId !== undefined),
    "voidedPaymentId is required exactly when kind is void",
  );

export type Payment = z.infer<typeof paymentSchema>;
