import { z } from "zod";

import { countChunks } from "@/domain/byte-chunks";
import { LIMITS } from "@/domain/limits";

import { idSchema, timestampSchema } from "./fields";

const dimensionSchema = z.int().min(1).max(LIMITS.receiptPixels);

/** Append-only metadata of a JPEG whose bytes are in `receipts/{id}/chunks/{index}`. */
export const receiptSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  obligationId: idSchema,
  obligationOwnerId: idSchema,
  uploadedBy: idSchema,
  sizeBytes: z.int().min(1).max(LIMITS.receiptBytes),
  chunkCount: z.int().min(1).max(countChunks(LIMITS.receiptBytes)),
  width: dimensionSchema,
  height: dimensionSchema,
  createdAt: timestampSchema,
});

export type Receipt = z.infer<typeof receiptSchema>;
