import { MUTABLE_COLLECTIONS, SERVER_FIELDS } from "@/data/store/tables";
import { LIMITS } from "@/domain/limits";
import { BIRD_OUTFITS, FREE_ACCENTS, PREMIUM_ACCENTS } from "@/domain/schemas/user-profile";

import { FULL_RECORDS, SERVER_VALUES, UPDATED_AT } from "../support/fixtures";
import { buildWriteRequest } from "../support/requests";
import { type RulesCase, defineWrites, formatValue, indexRecords } from "../support/rules-case";
import { IDENTITY_FIELDS } from "./schema-parity";

const DELETABLE_COLLECTIONS = MUTABLE_COLLECTIONS.filter((collection) => collection !== "users");

/** Returns builders of cases that update the collection's full record, stored with `storedFields`. */
function defineUpdates(collection, storedFields = {}) {
  const record = { ...FULL_RECORDS[collection], ...storedFields };
  return defineWrites(collection, record, indexRecords(collection, record));
}

const identityCases = Object.entries(IDENTITY_FIELDS).flatMap(([collection, fields]) => {
  const record = FULL_RECORDS[collection];
  return fields
    .flatMap((field) => [{ [field]: "payer" }, { [field]: undefined }])
    .concat([new Date(0), new Date("2100-01-01"), undefined].map((syncedAt) => ({ syncedAt })))
    .map((changes) => ({
      collection,
      actor: "owner",
      action: `forge ${formatValue(changes)}`,
      request: buildWriteRequest({ [`${collection}/${record.id}`]: { ...record, ...changes } }),
      isAllowed: false,
    }));
});

const serverFieldCases = Object.entries(SERVER_FIELDS).flatMap(([collection, fields]) => {
  const creation = defineWrites(collection, FULL_RECORDS[collection]);
  const addition = defineUpdates(collection);
  const update = defineUpdates(collection, SERVER_VALUES[collection]);
  return [
    update.allowWrite("owner", "edit beside the server's fields", { updatedAt: UPDATED_AT + 1 }),
    ...fields.flatMap((field) => {
      const changes = { [field]: SERVER_VALUES[collection][field] };
      return [
        creation.denyWrite("owner", "create with a server field", changes),
        addition.denyWrite("owner", "add a server field", changes),
        update.denyWrite("owner", "change a server field", { [field]: ["stranger"] }),
        update.denyWrite("owner", "remove a server field", { [field]: undefined }),
      ];
    }),
  ];
});

const revisionCases = MUTABLE_COLLECTIONS.flatMap((collection) => {
  const { allowWrite, denyWrite } = defineUpdates(collection);
  return [
    denyWrite("owner", "write a stale revision", { updatedAt: UPDATED_AT - 1 }),
    denyWrite("owner", "add an unknown field", { admin: true }),
    denyWrite("owner", "hide an update from the pull cursor", { syncedAt: new Date(0) }),
    allowWrite("owner", "win a tie", { updatedAt: UPDATED_AT, revisionId: "z" }),
    allowWrite("owner", "write a newer revision", { updatedAt: UPDATED_AT + 1 }),
  ];
});

const deletableRecordCases = DELETABLE_COLLECTIONS.flatMap((collection) => {
  const [, ownerField] = IDENTITY_FIELDS[collection];
  const live = defineUpdates(collection, SERVER_VALUES[collection]);
  const deleted = defineUpdates(collection, { deleted: true });
  const creation = defineWrites(collection, FULL_RECORDS[collection]);
  const buildRevival = (restoredAt) => ({ deleted: false, updatedAt: UPDATED_AT + 1, restoredAt });
  return [
    live.denyWrite("owner", "transfer a record", { [ownerField]: "payer" }),
    live.denyWrite("payer", "take over a record", { [ownerField]: "payer" }),
    live.allowWrite("owner", "soft-delete a record", { deleted: true }),
    deleted.denyWrite("owner", "revive without a restore", buildRevival(undefined)),
    deleted.denyWrite("owner", "revive with an earlier restore", buildRevival(UPDATED_AT)),
    deleted.allowWrite("owner", "revive with a later restore", buildRevival(UPDATED_AT + 1)),
    deleted.allowWrite("owner", "delete again", { updatedAt: UPDATED_AT + 1 }),
    creation.allowWrite("owner", "create", { id: "a".repeat(LIMITS.idLength) }),
    creation.denyWrite("owner", "create", { id: "a".repeat(LIMITS.idLength + 1) }),
    creation.denyWrite("owner", "create", { id: "a b" }),
  ];
});

const PREMIUM_CHOICES = [
  ...PREMIUM_ACCENTS.map((accent) => ({ accent })),
  ...BIRD_OUTFITS.filter((outfit) => outfit !== "none").map((birdOutfit) => ({ birdOutfit })),
];
const newProfile = defineWrites("users", FULL_RECORDS.users);
const lapsedProfile = defineUpdates("users", {
  isPremium: false,
  accent: "rose",
  birdOutfit: "salakot",
});

const premiumCases = [
  ...FREE_ACCENTS.map((accent) => newProfile.allowWrite("owner", "sign up with", { accent })),
  ...PREMIUM_CHOICES.flatMap((choice) => [
    newProfile.denyWrite("owner", "sign up with", choice),
    defineUpdates("users").denyWrite("owner", "choose without isPremium", choice),
    defineUpdates("users").denyWrite("owner", "grant itself", { ...choice, isPremium: true }),
  ]),
  lapsedProfile.allowWrite("owner", "keep Premium choices after a lapse", { theme: "dark" }),
  lapsedProfile.allowWrite("owner", "choose after a lapse", { accent: "blue", birdOutfit: "none" }),
  lapsedProfile.denyWrite("owner", "choose after a lapse", { accent: "bronze" }),
  lapsedProfile.denyWrite("owner", "choose after a lapse", { birdOutfit: "sunglasses" }),
];

export const FORGED_FIELD_CASES: RulesCase[] = [
  ...identityCases,
  ...serverFieldCases,
  ...revisionCases,
  ...deletableRecordCases,
  ...premiumCases,
];
