import type { Firestore } from "firebase-admin/firestore";
import type { z } from "zod";

import type { AccountSnapshot } from "@/domain/backup/backup-format";
import { groupBy } from "@/domain/group-by";
import { budgetEntrySchema } from "@/domain/schemas/budget-entry";
import { obligationSchema } from "@/domain/schemas/obligation";
import { paymentSchema } from "@/domain/schemas/payment";
import { receiptSchema } from "@/domain/schemas/receipt";
import { reminderSchema } from "@/domain/schemas/reminder";
import { userProfileSchema } from "@/domain/schemas/user-profile";

/** Reads the account at one instant. Like a device's pull, it skips documents that fail their schema. */
export function readAccount(firestore: Firestore, userId: string): Promise<AccountSnapshot> {
  return firestore.runTransaction(
    async (transaction) => {
      const listRecords = async <Value>(
        schema: z.ZodType<Value>,
        collection: string,
        field: string,
        operator: "==" | "array-contains" = "==",
      ): Promise<Value[]> => {
        const query = firestore.collection(collection).where(field, operator, userId);
        const { docs } = await transaction.get(query);
        return docs.flatMap((snapshot) => schema.safeParse(snapshot.data()).data ?? []);
      };
      const [
        user,
        ownObligations,
        sharedObligations,
        payments,
        receipts,
        reminders,
        budgetEntries,
      ] = await Promise.all([
        transaction.get(firestore.doc(`users/${userId}`)),
        listRecords(obligationSchema, "obligations", "ownerId"),
        listRecords(obligationSchema, "obligations", "memberIds", "array-contains"),
        listRecords(paymentSchema, "payments", "obligationOwnerId"),
        listRecords(receiptSchema, "receipts", "obligationOwnerId"),
        listRecords(reminderSchema, "reminders", "userId"),
        listRecords(budgetEntrySchema, "budgetEntries", "ownerId"),
      ]);
      const paymentGroups = groupBy(payments, (row) => row.obligationId);
      const receiptGroups = groupBy(receipts, (receipt) => receipt.obligationId);
      return {
        profile: userProfileSchema.parse({ ...user.data(), id: userId }),
        obligations: ownObligations.concat(sharedObligations),
        reminders,
        budgetEntries,
        getHistory: (obligationId: string) => ({
          payments: paymentGroups.get(obligationId) ?? [],
          receipts: receiptGroups.get(obligationId) ?? [],
        }),
      };
    },
    { readOnly: true },
  );
}
