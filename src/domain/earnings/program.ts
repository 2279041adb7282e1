import { DAY_MS } from "@/domain/calendar-date";

/** The fixed terms of the referral program. The commission's amount is a deploy parameter. */
export const PROGRAM_TERMS = {
  referralWindowMs: DAY_MS,
  releaseDelayDays: 30,
  /** Further conversions of one referrer within 24 hours are held for approval. */
  dailyConversionLimit: 10,
  minimumPayoutAmount: 50_000,
} as const;

const PHILIPPINE_UTC_OFFSET_MS = 8 * 3_600_000;

/** Returns `instant` as `YYYY-MM-DDTHH:mm` in Philippine time, whatever the host's time zone. */
export function toPhilippineDateTime(instant: number): string {
  return new Date(instant + PHILIPPINE_UTC_OFFSET_MS).toISOString().slice(0, 16);
}
