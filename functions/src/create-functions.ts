import { setGlobalOptions } from "firebase-functions/options";

import { FUNCTIONS_REGION } from "@/domain/functions-region";

import { createAccountFunctions } from "./account/create-account-functions";
import { createBackupFunctions } from "./backup/create-backup-functions";
import type { FunctionDependencies } from "./dependencies";
import { createEarningsFunctions } from "./earnings/create-earnings-functions";
import { createPushFunctions } from "./push/create-push-functions";
import { createSharingFunctions } from "./sharing/create-sharing-functions";

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): object {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  return {
    ...createPushFunctions(dependencies),
    ...createSharingFunctions(dependencies),
    ...createBackupFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createEarningsFunctions(dependencies),
  };
}
