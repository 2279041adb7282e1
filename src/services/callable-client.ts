import type { z } from "zod";

import type { CallableContract } from "@/domain/callable-contract";

/** Calls a Cloud Function and validates its response. Rejects with `CallableError`. */
export type CallFunction = <Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
  options?: { timeoutMs?: number },
) => Promise<z.output<Response>>;
