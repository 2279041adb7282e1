import { describe, expect, it } from "vitest";

import { listObligationShares, listPendingInvites, listSuggestedEmails } from "./shares";

const shares = [
  ["water", "ana@example.com", "declined"],
  ["water", "ben@example.com", "revoked"],
  ["water", "ana@example.com", "accepted"],
  ["water", "cora@example.com", "declined"],
  ["rent", "dan@example.com", "pending"],
  ["rent", "", "revoked"],
  ["loan", "me@example.com", "pending", { ownerId: "other", memberId: "me" }],
].map(([obligationId, memberEmail, status, fields], index) => ({
  id: String(index),
  createdAt: index,
  ownerId: "me",
  obligationId,
  memberEmail,
  status,
  ...fields,
}));

describe("shares", () => {
  it("lists one current share per address", () => {
    expect(listObligationShares(shares, "water").map(({ id }) => id)).toEqual(["2", "3"]);
  });

  it("lists received invites, not sent ones", () => {
    expect(listPendingInvites(shares, "me").map(({ id }) => id)).toEqual(["6"]);
  });

  it("suggests earlier invitees who lack the obligation, newest first", () => {
    expect(listSuggestedEmails(shares, "me", "water")).toEqual([
      "dan@example.com",
      "cora@example.com",
      "ben@example.com",
    ]);
  });
});
