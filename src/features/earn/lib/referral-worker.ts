import { requestChoice, showToast } from "@/components/feedback/overlays";
import { readLocalValue, writeLocalValue } from "@/data/local-values";
import type { Account, AccountWorker } from "@/data/session/account";
import { startPendingRequestWorker } from "@/data/session/pending-request-worker";
import {
  REFERRAL_REFUSALS,
  applyReferralContract,
  matchRefusal,
} from "@/domain/earnings/callables";
import { i18n } from "@/lib/i18n";

import { PENDING_REFERRAL_CODE, linkedCodeStore } from "./pending-referral";

async function applyPendingCode({ store, services }: Account): Promise<void> {
  const code = readLocalValue(store.getState(), PENDING_REFERRAL_CODE);
  try {
    await services.callFunction(applyReferralContract, { code });
    showToast(i18n.t("earn:referral.applied", { code }));
  } catch (error) {
    const refusal = matchRefusal(error, REFERRAL_REFUSALS);
    if (!refusal) throw error;
    // The code stays pending until the dialog is dismissed, so a refusal in the background is not lost.
    await requestChoice({
      title: i18n.t("earn:referral.refusedTitle", { code }),
      message: `${i18n.t(`earn:referral.refusals.${refusal}`)} ${i18n.t("earn:referral.accountKept")}`,
      choices: [],
      cancelLabel: i18n.t("actions.close"),
    });
  }
  await writeLocalValue(store, PENDING_REFERRAL_CODE, "");
}

/** Applies the referral code entered at sign-up, and retries until the server answers. */
export function startReferralWorker(account: Account): AccountWorker {
  linkedCodeStore.setState("");
  return startPendingRequestWorker(account, {
    description: "Applying the referral code",
    isPending: (state) => readLocalValue(state, PENDING_REFERRAL_CODE) !== "",
    sendRequest: () => applyPendingCode(account),
  });
}
