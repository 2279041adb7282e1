import { LIMITS } from "@/domain/limits";

import { buildSampleEarnings } from "../../../dev/sample-data/build-sample-earnings";
import { buildSampleHousehold } from "../../../dev/sample-data/build-sample-household";
import { createUser, seedRecords } from "../../support/emulator-admin";
import { buildBill, seedMembership } from "../../support/shared-obligations";
import { START_TIME } from "./app";

const TODAY = START_TIME.slice(0, 10);
const LARGEST_AMOUNT = 99_999_999_999;
const START_BALANCES = { utang: LARGEST_AMOUNT, pautang: LARGEST_AMOUNT, electricity: 12_345_678 };

const extendName = (name) =>
  name
    ?.padEnd(LIMITS.nameLength, " ng pamilya Villanueva-Macapagal sa Barangay Guadalupe Cebu")
    .replace(/ $/, ".");

/** Gives every name the maximum length, and a debt and a loan to someone the maximum amount. */
function extendHousehold({ obligations, budgetEntries, shares }) {
  for (const obligation of obligations) {
    obligation.name = extendName(obligation.name);
    obligation.payee = extendName(obligation.payee);
    obligation.startBalance = START_BALANCES[obligation.templateId] ?? obligation.startBalance;
  }
  for (const entry of budgetEntries) entry.name = extendName(entry.name);
  for (const share of shares) share.obligationName = extendName(share.obligationName);
}

/** Seeds the sample household, earnings, a partner's bill and an invite. Resolves to the owner. */
export async function seedFullAccount({ hasLongValues = false, ...profile } = {}) {
  const getName = (name) => (hasLongValues ? extendName(name) : name);
  const [owner, partner] = await Promise.all([
    createUser({ displayName: getName("Maria"), ...profile }),
    createUser({ displayName: getName("Jose") }),
  ]);
  const household = buildSampleHousehold(owner, partner, TODAY);
  if (hasLongValues) extendHousehold(household);
  const share = await seedMembership(
    buildBill(partner.userId, { name: getName("Meralco") }),
    owner,
  );
  household.shares.push({
    ...share,
    id: `${owner.userId}-invite`,
    obligationId: `${partner.userId}-loan`,
    obligationName: getName("Motor"),
    ownerName: partner.displayName,
    role: "viewer",
    status: "pending",
  });
  const { referrals, commissions } = buildSampleEarnings(owner.userId, TODAY);
  const prefixId = (record) => ({ ...record, id: `${owner.userId}-${record.id}` });
  await seedRecords({
    ...household,
    referrals: referrals.map(prefixId),
    commissions: commissions.map(prefixId),
  });
  return { ...owner, getName };
}
