import { type CalendarDate, addDays, toInstant } from "@/domain/calendar-date";
import type { Commission, Referral } from "@/domain/earnings/records";

const REFERRAL_COUNT = 16;
const UNCONVERTED_COUNT = 2;

/** Returns weekly referrals whose released commissions exceed the minimum payout. */
export function buildSampleEarnings(
  referrerId: string,
  today: CalendarDate,
): { referrals: Referral[]; commissions: Commission[] } {
  const referrals: Referral[] = [];
  const commissions: Commission[] = [];
  for (let index = 0; index < REFERRAL_COUNT; index++) {
    const id = `sample-referral-${index}`;
    const signedUpOn = addDays(today, -7 * index);
    const signedUpAt = toInstant(signedUpOn).getTime();
    if (index < UNCONVERTED_COUNT) {
      referrals.push({ id, referrerId, signedUpAt, status: "signed_up" });
      continue;
    }
    const availableOn = addDays(signedUpOn, 30);
    referrals.push({ id, referrerId, signedUpAt, convertedAt: signedUpAt, status: "converted" });
    commissions.push({
      id,
      referralId: id,
      referrerId,
      amount: 5_000,
      status: availableOn <= today ? "available" : "pending",
      isHeld: false,
      createdAt: signedUpAt,
      availableAt: toInstant(availableOn).getTime(),
      availableOn,
    });
  }
  return { referrals, commissions };
}
