import { ACTORS } from "../support/actors";
import {
  BASE_DOCUMENTS,
  FULL_RECORDS,
  SHARED_BILL,
  buildChunk,
  buildReceipt,
  buildRow,
} from "../support/fixtures";
import { buildGetRequest, buildListRequest, buildWriteRequest } from "../support/requests";
import { type RulesCase, indexRecords } from "../support/rules-case";

// A deleted account's token writes nothing, but reads what the erasure has not removed yet.
const OWNER_TOKENS = ["owner", "deletedOwner"];
const MEMBER_TOKENS = ["payer", "deletedPayer", "viewer"];
const OWNER_READS = { get: OWNER_TOKENS, list: OWNER_TOKENS };
const PARTICIPANT_TOKENS = [...OWNER_TOKENS, ...MEMBER_TOKENS];
const PARTICIPANT_READS = { get: PARTICIPANT_TOKENS, list: PARTICIPANT_TOKENS };
const OWNER_WRITES = { create: ["owner"], update: ["owner"] };

const BACKUP_PATH = `backups/${FULL_RECORDS.backups.id}`;
/** Names the owner in every field that any rule compares with the caller. */
const OWNED_FIELDS = { userId: "owner", ownerId: "owner", referrerId: "owner" };

const filterByOwner = (field) => () => [field, "==", "owner"];
const filterHistory = (userId) =>
  userId === "owner" ? ["obligationOwnerId", "==", userId] : ["obligationId", "==", SHARED_BILL.id];

/**
 * One of the owner's documents per collection, and the actors that each operation is allowed to.
 * `getFilter` and `getNewFields` give the query and the new document that the caller's app would send.
 */
const ACCESS_MATRIX = [
  {
    path: "users/owner",
    fields: FULL_RECORDS.users,
    getFilter: filterByOwner("id"),
    allowedActors: { get: OWNER_TOKENS, ...OWNER_WRITES },
  },
  {
    path: "obligations/bill",
    fields: SHARED_BILL,
    getFilter: (userId) =>
      userId === "owner" ? ["ownerId", "==", userId] : ["memberIds", "array-contains", "payer"],
    getNewFields: () => ({ ...FULL_RECORDS.obligations, id: "bill" }),
    allowedActors: {
      get: PARTICIPANT_TOKENS,
      list: [...OWNER_TOKENS, "payer", "deletedPayer"],
      ...OWNER_WRITES,
    },
  },
  {
    path: "payments/row",
    fields: FULL_RECORDS.payments,
    getFilter: filterHistory,
    getNewFields: (userId) => buildRow(userId, { id: "row" }),
    allowedActors: { ...PARTICIPANT_READS, create: ["owner", "payer"] },
  },
  {
    path: "receipts/receipt",
    fields: FULL_RECORDS.receipts,
    parents: indexRecords("payments", ...Object.keys(ACTORS).map((actor) => buildRow(actor))),
    getFilter: filterHistory,
    getNewFields: buildReceipt,
    allowedActors: { ...PARTICIPANT_READS, create: ["owner", "payer"] },
  },
  ...["owner", "payer"].map((uploader) => ({
    path: `receipts/${uploader}-receipt/chunks/0`,
    fields: buildChunk(),
    parents: indexRecords("receipts", buildReceipt(uploader, { id: `${uploader}-receipt` })),
    allowedActors: { ...PARTICIPANT_READS, create: [uploader], update: [uploader] },
  })),
  {
    path: "reminders/reminder",
    fields: FULL_RECORDS.reminders,
    getFilter: filterByOwner("userId"),
    allowedActors: { ...OWNER_READS, ...OWNER_WRITES },
  },
  {
    path: "budgetEntries/entry",
    fields: FULL_RECORDS.budgetEntries,
    getFilter: filterByOwner("ownerId"),
    allowedActors: { ...OWNER_READS, ...OWNER_WRITES },
  },
  {
    path: BACKUP_PATH,
    fields: FULL_RECORDS.backups,
    getFilter: filterByOwner("userId"),
    allowedActors: { ...OWNER_READS, create: ["owner"] },
  },
  ...Object.entries({ uploading: OWNER_WRITES, complete: OWNER_READS }).map(
    ([status, allowedActors]) => ({
      path: `backups/${status}/chunks/0`,
      fields: buildChunk(),
      parents: indexRecords("backups", { ...FULL_RECORDS.backups, id: status, status }),
      allowedActors,
    }),
  ),
  {
    path: "devices/token",
    fields: { userId: "owner", updatedAt: 1 },
    getFilter: filterByOwner("userId"),
    allowedActors: { ...OWNER_READS, ...OWNER_WRITES, delete: OWNER_TOKENS },
  },
  {
    path: "pushMessages/message",
    getFilter: filterByOwner("userId"),
    allowedActors: { ...OWNER_READS, delete: OWNER_TOKENS },
  },
  {
    path: "shares/pending",
    fields: BASE_DOCUMENTS["shares/pending"],
    getFilter: (userId) =>
      userId === "owner" ? ["ownerId", "==", userId] : ["memberId", "==", "pending"],
    getNewFields: (userId) => ({ ...BASE_DOCUMENTS["shares/payer"], memberId: userId }),
    allowedActors: { get: [...OWNER_TOKENS, "pending"], list: [...OWNER_TOKENS, "pending"] },
  },
  ...Object.entries({ referrals: "referrerId", commissions: "referrerId", payouts: "userId" }).map(
    ([collection, ownerField]) => ({
      path: `${collection}/record`,
      fields: { [ownerField]: "owner" },
      getFilter: filterByOwner(ownerField),
      allowedActors: OWNER_READS,
    }),
  ),
  { path: "deletedAccounts/owner", allowedActors: { get: OWNER_TOKENS } },
  ...[
    "auditEvents",
    "inviteQuotas",
    "pushDeliveries",
    "referralCodes",
    "referredEmails",
    "referredUsers",
    "subscriptions",
    "unknownCollection",
    "users/owner/unknownCollection",
  ].map((collectionPath) => ({
    path: `${collectionPath}/owner`,
    getFilter: filterByOwner("userId"),
    allowedActors: {},
  })),
];

export const MATRIX_CASES: RulesCase[] = ACCESS_MATRIX.flatMap(
  ({ path, fields = OWNED_FIELDS, parents, getFilter, getNewFields, allowedActors }) => {
    const collectionPath = path.slice(0, path.lastIndexOf("/"));
    const requestBuilders = {
      get: () => buildGetRequest(path),
      list: (userId) => buildListRequest(collectionPath, ...(getFilter ? [getFilter(userId)] : [])),
      update: () => buildWriteRequest({ [path]: fields }),
      delete: () => buildWriteRequest({ [path]: null }),
      create: (userId) => buildWriteRequest({ [path]: getNewFields?.(userId) ?? fields }),
    };
    return Object.entries(requestBuilders).flatMap(([operation, buildRequest]) =>
      Object.entries(ACTORS).map(([actor, { userId = "owner" }]) => ({
        collection: path.split("/")[0],
        actor,
        action: `${operation} ${operation === "list" ? collectionPath : path}`,
        documents: { ...parents, [path]: operation === "create" ? null : fields },
        request: buildRequest(userId),
        isAllowed: allowedActors[operation]?.includes(actor) ?? false,
      })),
    );
  },
);
