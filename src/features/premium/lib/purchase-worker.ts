import { showToast } from "@/components/feedback/overlays";
import { readLocalValue, writeLocalValue } from "@/data/local-values";
import type { Account, AccountWorker } from "@/data/session/account";
import { startPendingRequestWorker } from "@/data/session/pending-request-worker";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

import { PURCHASE_STAGE, restorePurchases } from "./purchases";

/** Completes a purchase that a network failure or the end of the process interrupted. */
export function startPurchaseWorker(account: Account): AccountWorker {
  const { store } = account;
  if (readLocalValue(store.getState(), PURCHASE_STAGE) === "purchasing") {
    writeLocalValue(store, PURCHASE_STAGE, "unverified").catch((error) =>
      logError("Resuming a purchase", error),
    );
  }
  return startPendingRequestWorker(account, {
    description: "Verifying a purchase",
    isPending: (state) => readLocalValue(state, PURCHASE_STAGE) === "unverified",
    async sendRequest() {
      const outcome = await restorePurchases(account);
      await writeLocalValue(store, PURCHASE_STAGE, "idle");
      if (outcome !== "not_subscribed")
        showToast(i18n.t(`premium:outcomes.${outcome}`), { isError: outcome !== "subscribed" });
    },
  });
}
