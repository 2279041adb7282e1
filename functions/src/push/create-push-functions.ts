import { onDocumentCreated, onDocumentUpdated } from "firebase-functions/firestore";

import type { FunctionDependencies } from "../dependencies";
import { handleObligationUpdated, handleRowCreated } from "./push-triggers";

export function createPushFunctions(dependencies: FunctionDependencies): object {
  return {
    pushPaymentCreated: onDocumentCreated(
      "payments/{paymentId}",
      ({ data }) => data && handleRowCreated(dependencies, data),
    ),
    pushObligationUpdated: onDocumentUpdated(
      "obligations/{obligationId}",
      ({ data }) => data && handleObligationUpdated(dependencies, data),
    ),
  };
}
