import type { z } from "zod";

/** The name and payload schemas of a callable function, shared by the app and the server. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

/**
 * A refusal by a callable function. A handler throws it and the app receives it with the same
 * `reason`. The transport adds the reasons `offline`, `unauthenticated`, `forbidden`,
 * `invalid_request` and `internal`.
 */
export class CallableError extends Error {
  constructor(
    readonly reason: string,
    options?: ErrorOptions,
  ) {
    super(`The callable function failed with reason "${reason}"`, options);
  }
}
