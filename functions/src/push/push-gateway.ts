import { warn } from "firebase-functions/logger";

import type { PushPayload } from "@/domain/schemas/notice";

export interface PushGateway {
  registerDevice(userId: string, token: string): Promise<void>;
  /**
   * Delivers `payload` to every registered device of the user, and rejects on failure. A
   * `payload.id` that the user was already sent is ignored.
   */
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** Sends `payload`, retries a failure once, then drops it: the next sync brings the same change. */
export async function notifyUser(
  pushGateway: PushGateway,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  await pushGateway
    .send(userId, payload)
    .catch(() => pushGateway.send(userId, payload))
    .catch((error) => warn(`Dropped push ${payload.id} to user ${userId} after 2 attempts`, error));
}
