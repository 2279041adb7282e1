export const INVITED_EMAIL = "invitee@example.com";

const buildDeletedActor = (userId) => ({
  userId,
  documents: { [`deletedAccounts/${userId}`]: { deletedAt: 1, isSweepPending: true } },
});

/** Each caller's uid, token claims and the documents that define its state. */
export const ACTORS = {
  owner: { userId: "owner" },
  payer: { userId: "payer" },
  viewer: { userId: "viewer" },
  pending: { userId: "pending" },
  declined: { userId: "declined" },
  revoked: { userId: "revoked" },
  unverified: { userId: "unverified", claims: { email: INVITED_EMAIL, email_verified: false } },
  stranger: { userId: "stranger" },
  administrator: { userId: "administrator", claims: { admin: true } },
  // An ID token stays valid for up to an hour after its account is deleted.
  deletedOwner: buildDeletedActor("owner"),
  deletedPayer: buildDeletedActor("payer"),
  signedOut: {},
};
