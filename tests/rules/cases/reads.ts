import { HISTORY_COLLECTIONS, WRITABLE_COLLECTIONS } from "@/data/store/tables";

import { buildInviteeCopy } from "../../../functions/src/sharing/share-documents";
import { INVITED_EMAIL } from "../support/actors";
import { BASE_DOCUMENTS, buildReceipt, buildRow } from "../support/fixtures";
import { buildGetRequest, buildGroupListRequest, buildListRequest } from "../support/requests";
import { type RulesCase, indexRecords } from "../support/rules-case";
import { MATRIX_CASES } from "./access-matrix";

const CURSOR_FILTER = ["syncedAt", ">", new Date(0)];

function buildGetCase(actor, path, isAllowed, documents?): RulesCase {
  const request = buildGetRequest(path);
  const [collection] = path.split("/");
  return { collection, actor, action: `get ${path}`, documents, request, isAllowed };
}

function buildListCase(actor, collection, isAllowed, ...filters): RulesCase {
  const action = `list ${collection} ${filters[0] ? `where ${filters[0].join(" ")}` : "unfiltered"}`;
  const request = buildListRequest(collection, ...filters);
  return { collection, actor, action, request, isAllowed };
}

const REVOKED_HISTORY = {
  ...indexRecords("payments", buildRow("revoked")),
  ...indexRecords("receipts", buildReceipt("revoked", { id: "revoked-receipt" })),
};

const INVITEE_COPY = buildInviteeCopy(BASE_DOCUMENTS["shares/pending"]);

export const READ_CASES: RulesCase[] = [
  ...Array.from(new Set(MATRIX_CASES.map(({ collection }) => collection)), (collection) =>
    buildListCase("owner", collection, false),
  ),
  {
    collection: "receipts",
    actor: "owner",
    action: "list the collection group chunks",
    request: buildGroupListRequest("chunks"),
    isAllowed: false,
  },

  // An upload reads each document before it creates it.
  ...WRITABLE_COLLECTIONS.flatMap((collection) => [
    buildGetCase("stranger", `${collection}/stranger`, true),
    buildGetCase("signedOut", `${collection}/absent`, false),
  ]),

  // An upload whose acknowledgement was lost finds its record even after a revocation.
  buildGetCase("revoked", "payments/revoked-row", true, REVOKED_HISTORY),
  buildGetCase("revoked", "receipts/revoked-receipt", true, REVOKED_HISTORY),
  buildGetCase("revoked", "receipts/revoked-receipt/chunks/0", false, REVOKED_HISTORY),

  ...["viewer", "revoked"].map((actor) =>
    buildListCase(actor, "obligations", true, ["memberIds", "array-contains", actor]),
  ),
  buildListCase("payer", "obligations", false, ["ownerId", "==", "owner"]),
  ...HISTORY_COLLECTIONS.flatMap((collection) => [
    buildListCase("viewer", collection, true, ["obligationId", "==", "bill"], CURSOR_FILTER),
    buildListCase("viewer", collection, false, ["obligationId", "==", "absent"]),
    buildListCase("payer", collection, false, ["obligationOwnerId", "==", "owner"]),
  ]),

  ...["payer", "viewer", "declined", "revoked"].flatMap((actor) => [
    buildGetCase(actor, `shares/${actor}`, true),
    buildListCase(actor, "shares", true, ["memberId", "==", actor], CURSOR_FILTER),
  ]),
  // The owner gets the same refusal whether or not the invitee's copy exists.
  ...["pending", "owner"].map((actor) =>
    buildGetCase(
      actor,
      `shares/${INVITEE_COPY.id}`,
      actor === "pending",
      indexRecords("shares", INVITEE_COPY),
    ),
  ),
  buildGetCase("owner", "shares/absent", false),
  buildListCase("owner", "shares", false, ["ownerId", "==", INVITEE_COPY.ownerId]),
  buildGetCase("unverified", "shares/unverified", false),
  buildListCase("unverified", "shares", false, ["memberEmail", "==", INVITED_EMAIL]),
  buildListCase("payer", "shares", false, ["obligationId", "==", "bill"]),
];
