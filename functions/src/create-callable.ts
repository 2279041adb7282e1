import type { DecodedIdToken } from "firebase-admin/auth";
import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import type { z } from "zod";

import { type CallableContract, CallableError } from "@/domain/callable-contract";

import type { FunctionDependencies } from "./dependencies";

/** The claims of the caller's verified ID token. */
export type Caller = Pick<DecodedIdToken, "uid" | "email" | "email_verified" | "auth_time"> & {
  admin?: boolean;
};

/** Refuses by throwing `CallableError`. */
export type CallableHandler<Contract extends CallableContract> = (
  dependencies: FunctionDependencies,
  caller: Caller,
  request: z.output<Contract["request"]>,
) => Promise<z.input<Contract["response"]>>;

const STATUS_CODES: Record<string, HttpsError["code"]> = {
  unauthenticated: "unauthenticated",
  forbidden: "permission-denied",
  invalid_request: "invalid-argument",
};

/** Returns `{ [contract.name]: function }`, which authenticates and validates before `handler` runs. */
export function createCallable<Contract extends CallableContract>(
  dependencies: FunctionDependencies,
  contract: Contract,
  handler: CallableHandler<Contract>,
  {
    allowsDeletedAccount = false,
    ...options
  }: CallableOptions & { allowsDeletedAccount?: boolean } = {},
): Record<string, CallableFunction<unknown, unknown>> {
  const callable = onCall(options, async ({ auth, data }) => {
    try {
      // An ID token stays valid for up to an hour after its account is deleted.
      if (
        !auth ||
        (!allowsDeletedAccount &&
          (await dependencies.firestore.doc(`deletedAccounts/${auth.uid}`).get()).exists)
      )
        throw new CallableError("unauthenticated");
      const request = contract.request.safeParse(data);
      if (!request.success) throw new CallableError("invalid_request");
      return await handler(
        dependencies,
        { ...auth.token, uid: auth.uid },
        request.data as z.output<Contract["request"]>,
      );
    } catch (error) {
      if (error instanceof CallableError)
        throw new HttpsError(STATUS_CODES[error.reason] ?? "failed-precondition", error.message, {
          reason: error.reason,
        });
      logError(`${contract.name} failed`, error);
      throw new HttpsError("internal", `${contract.name} failed`, { reason: "internal" });
    }
  });
  return { [contract.name]: callable };
}
