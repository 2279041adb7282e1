import type { FirebaseApp } from "firebase/app";
import * as lite from "firebase/firestore/lite";

import { listFilters, toRemoteDocument } from "@/services/firebase/firestore-database";

import type { Endpoints } from "../endpoints";
import type { ReadDocuments } from "./recover-missed-changes";

/** Reads through Firestore Lite, which shares the signed-in user of `app` but has no cache. */
export function createDocumentReader(app: FirebaseApp, { host, ports }: Endpoints): ReadDocuments {
  const firestore = lite.getFirestore(app);
  lite.connectFirestoreEmulator(firestore, host, ports.firestore);
  return async (target) => {
    const reference = lite.collection(firestore, target.collection);
    if (target.field === "id") {
      const snapshot = await lite.getDoc(lite.doc(reference, target.value));
      return snapshot.exists() ? [toRemoteDocument(snapshot)] : [];
    }
    const constraints = listFilters(target).map((filter) => lite.where(...filter));
    return (await lite.getDocs(lite.query(reference, ...constraints))).docs.map(toRemoteDocument);
  };
}
