import { type Firestore, GrpcStatus, Timestamp } from "firebase-admin/firestore";

import { DAY_MS } from "@/domain/calendar-date";

import type { PushGateway } from "./push-gateway";

/** The lifetime of an unrenewed registration, an unread message and a delivery record. */
const RETENTION_MS = 90 * DAY_MS;

/** Delivers through the `pushMessages` queue of each registered device. */
export function createFirestorePushGateway(
  firestore: Firestore,
  getCurrentTime: () => number = Date.now,
): PushGateway {
  return {
    async registerDevice(userId, token) {
      await firestore.doc(`devices/${token}`).set({ userId, updatedAt: getCurrentTime() });
    },
    async send(userId, payload) {
      const devices = await firestore.collection("devices").where("userId", "==", userId).get();
      if (devices.empty) return;
      const createdAt = getCurrentTime();
      const expiresAt = Timestamp.fromMillis(createdAt + RETENTION_MS);
      const batch = firestore.batch();
      // Devices delete their messages, so a separate record makes a repeated send fail as a whole.
      batch.create(firestore.doc(`pushDeliveries/${userId}_${payload.id}`), { userId, expiresAt });
      for (const { id: deviceId, ref, updateTime } of devices.docs) {
        const messageRef = firestore.doc(`pushMessages/${deviceId}_${payload.id}`);
        if (createdAt - updateTime.toMillis() > RETENTION_MS) batch.delete(ref);
        else batch.set(messageRef, { userId, deviceId, payload, createdAt, expiresAt });
      }
      await batch.commit().catch((error: { code?: GrpcStatus }) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      });
    },
  };
}
