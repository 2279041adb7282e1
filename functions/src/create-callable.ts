import type { DecodedIdToken } from "firebase-admin/auth";
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import type { z } from "zod";

import { type CallableContract, CallableError } from "@/domain/callable-contract";

import { isAccountDeleted } from "./account/tombstones";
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

type CallablesByName = Record<string, CallableFunction<unknown, unknown>>;

function parseRequest<Contract extends CallableContract>(
  contract: Contract,
  data: unknown,
): z.output<Contract["request"]> {
  const request = contract.request.safeParse(data);
  if (!request.success) throw new CallableError("invalid_request");
  return request.data as z.output<Contract["request"]>;
}

/** Attaches a `reason` to every failure, and keeps the details of unexpected ones in the log. */
function defineCallable(
  name: string,
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): CallablesByName {
  const callable = onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof CallableError)
        throw new HttpsError(STATUS_CODES[error.reason] ?? "failed-precondition", error.message, {
          reason: error.reason,
        });
      logError(`${name} failed`, error);
      throw new HttpsError("internal", `${name} failed`, { reason: "internal" });
    }
  });
  return { [name]: callable };
}

/** Returns `{ [contract.name]: function }`, which authenticates and validates before `handler` runs. */
export function createCallable<Contract extends CallableContract>(
  dependencies: FunctionDependencies,
  contract: Contract,
  handler: CallableHandler<Contract>,
  {
    allowsDeletedAccount = false,
    ...options
  }: CallableOptions & { allowsDeletedAccount?: boolean } = {},
): CallablesByName {
  return defineCallable(contract.name, options, async ({ auth, data }) => {
    // An ID token stays valid for up to an hour after its account is deleted.
    if (
      !auth ||
      (!allowsDeletedAccount && (await isAccountDeleted(dependencies.firestore, auth.uid)))
    )
      throw new CallableError("unauthenticated");
    return handler(dependencies, { ...auth.token, uid: auth.uid }, parseRequest(contract, data));
  });
}

/** Like `createCallable`, for a function that anyone may call without signing in. */
export function createPublicCallable<Contract extends CallableContract>(
  contract: Contract,
  handler: (request: z.output<Contract["request"]>) => Promise<z.input<Contract["response"]>>,
  options: CallableOptions,
): CallablesByName {
  return defineCallable(contract.name, options, ({ data }) =>
    handler(parseRequest(contract, data)),
  );
}
