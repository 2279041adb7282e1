import { CallableError } from "@/domain/callable-contract";
import { LIMITS } from "@/domain/limits";
import { SHARING_REFUSALS } from "@/domain/sharing/contracts";
import { i18n } from "@/lib/i18n";
import { AuthError } from "@/services/auth-gateway";

const DESCRIBED_REASONS = [...SHARING_REFUSALS, "offline", "unauthenticated", "forbidden"] as const;

/** Returns the user's message for a failed sharing callable or verification request. */
export function describeSharingError(error: unknown): string {
  if (error instanceof AuthError) return i18n.t(`auth:errors.${error.code}`);
  const reason = DESCRIBED_REASONS.find(
    (candidate) => error instanceof CallableError && candidate === error.reason,
  );
  if (!reason) return i18n.t("auth:errors.unknown");
  const { memberCount, dailyInviteCount } = LIMITS;
  return i18n.t(`sharing:errors.${reason}`, { memberCount, dailyInviteCount });
}
