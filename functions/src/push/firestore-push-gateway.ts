import type { Firestore } from "firebase-admin/firestore";

import type { PushGateway } from "./push-gateway";

/** Delivers through the `pushMessages` queue of each registered device. */
export function createFirestorePushGateway(firestore: Firestore): PushGateway {
  return {
    async registerDevice(userId, token) {
      await firestore.doc(`devices/${token}`).set({ userId, updatedAt: Date.now() });
    },
    async send(userId, payload) {
      const devices = await firestore.collection("devices").where("userId", "==", userId).get();
      await Promise.all(
        devices.docs.map(({ id }) =>
          firestore
            .doc(`pushMessages/${id}_${payload.id}`)
            .set({ userId, deviceId: id, payload, createdAt: Date.now() }),
        ),
      );
    },
  };
}
