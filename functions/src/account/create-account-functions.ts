import { onSchedule } from "firebase-functions/scheduler";

import {
  deleteAccountContract,
  getDeletionStatusContract,
} from "@/domain/account/deletion-contracts";

import { createCallable, createPublicCallable } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { deleteAccount } from "./delete-account";
import { sweepDeletedAccounts } from "./sweep-deleted-accounts";
import { isAccountDeleted } from "./tombstones";

const ERASURE_TIMEOUT_SECONDS = 540;

export function createAccountFunctions(dependencies: FunctionDependencies): object {
  return {
    ...createCallable(dependencies, deleteAccountContract, deleteAccount, {
      allowsDeletedAccount: true,
      timeoutSeconds: ERASURE_TIMEOUT_SECONDS,
    }),
    ...createPublicCallable(
      getDeletionStatusContract,
      async ({ userId }) => ({ isDeleted: await isAccountDeleted(dependencies.firestore, userId) }),
      { maxInstances: 2 },
    ),
    sweepDeletedAccounts: onSchedule(
      { schedule: "every 30 minutes", timeoutSeconds: ERASURE_TIMEOUT_SECONDS },
      () => sweepDeletedAccounts(dependencies),
    ),
  };
}
