import { z } from "zod";
import { createStore } from "zustand";

import type { LocalValueDefinition } from "@/data/local-values";
import type { ChangeSet } from "@/data/store/account-state";
import { referralCodeSchema } from "@/domain/earnings/referral-code";
import { i18n } from "@/lib/i18n";

/** The code entered at sign-up, until the server has applied it or the user has seen its refusal. */
export const PENDING_REFERRAL_CODE: LocalValueDefinition<string> = {
  id: "pendingReferralCode",
  schema: z.string(),
  defaultValue: "",
};

/** Keeps a link's code while the user visits other signed-out screens. Opening an account clears it. */
export const linkedCodeStore = createStore<string>(() => "");

export const referralCodeField = z
  .string()
  .refine((text) => referralCodeSchema.safeParse(text).success, {
    error: () => i18n.t("earn:referral.malformed"),
  })
  .pipe(referralCodeSchema);

/** Returns the changes that hand `code` to the referral worker. */
export function queueReferralCode(code: string | undefined): ChangeSet {
  return code ? { localValues: [{ id: PENDING_REFERRAL_CODE.id, value: code }] } : {};
}
