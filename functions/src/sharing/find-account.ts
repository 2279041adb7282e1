import type { Auth, UserIdentifier, UserRecord } from "firebase-admin/auth";

/** Resolves to undefined when no account matches `identifier`. */
export async function findAccount(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}
