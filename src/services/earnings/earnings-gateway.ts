import type { Earnings } from "@/domain/earnings/records";

export interface ReferralCounts {
  /** Everyone who signed up with the code, whatever happened afterwards. */
  signedUpCount: number;
  convertedCount: number;
  /** Those who may still convert. */
  pendingCount: number;
}

/**
 * Reads a referrer's records from the server, never from a cache. When the server is unreachable,
 * each method rejects as a callable does, with `CallableError("offline")`.
 */
export interface EarningsGateway {
  loadEarnings(userId: string): Promise<Earnings>;
  countReferrals(userId: string): Promise<ReferralCounts>;
}
