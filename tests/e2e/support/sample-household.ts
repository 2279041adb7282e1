import { buildSampleHousehold } from "../../../dev/sample-data/build-sample-household";
import { createUser, seedRecords } from "../../support/emulator-admin";
import { START_TIME, signIn } from "./app";

/** Creates an owner with `profile`, a partner and the sample household, and signs the owner in. */
export async function signInToSampleHousehold(page, profile = {}) {
  const [owner, partner] = await Promise.all([
    createUser(profile),
    createUser({ displayName: "Jose" }),
  ]);
  const household = buildSampleHousehold(owner, partner, START_TIME.slice(0, 10));
  await seedRecords(household);
  await signIn(page, owner);
  return { owner, partner, household };
}
