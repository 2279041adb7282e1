import { Firestore, Query, Transaction, WriteBatch } from "firebase-admin/firestore";
import { vi } from "vitest";

/** The documents billed since the last `resetCounts`. */
export const operationCounts = { appReads: 0, appWrites: 0, functionReads: 0, functionWrites: 0 };

export function resetCounts() {
  for (const name of Object.keys(operationCounts)) operationCounts[name] = 0;
}

/** Wraps a read. A query without results and a missing document are each billed as one document. */
function countReads(counter, readDocuments) {
  return async function (...parameters) {
    const result = await readDocuments.apply(this, parameters);
    operationCounts[counter] += result.size || result.length || 1;
    return result;
  };
}

function countWrites(counter, writeDocument) {
  return function (...parameters) {
    operationCounts[counter]++;
    return writeDocument.apply(this, parameters);
  };
}

/** Wraps a listener, which is billed at least one document to start and then each changed one. */
function countSnapshots(handleSnapshot) {
  let prepaidCount = 1;
  operationCounts.appReads += prepaidCount;
  return (snapshot) => {
    const changeCount =
      snapshot.docChanges?.().filter(({ type }) => type !== "removed").length ??
      Number(snapshot.exists());
    operationCounts.appReads += Math.max(0, changeCount - prepaidCount);
    if (changeCount > 0 || !snapshot.metadata.fromCache) prepaidCount = 0;
    handleSnapshot(snapshot);
  };
}

/** Returns the module `firebase/firestore` with its reads and writes counted. */
export function instrumentClientSdk(sdk) {
  const wrappers = {
    onSnapshot(...parameters) {
      const index = parameters.findIndex((value) => typeof value === "function" || value.next);
      const observer = parameters[index];
      parameters[index] = observer.next
        ? { ...observer, next: countSnapshots(observer.next) }
        : countSnapshots(observer);
      return sdk.onSnapshot(...parameters);
    },
    runTransaction(firestore, updateDocuments, options) {
      const instrumentTransaction = (transaction) => {
        transaction.get = countReads("appReads", transaction.get);
        transaction.set = countWrites("appWrites", transaction.set);
        return updateDocuments(transaction);
      };
      return sdk.runTransaction(firestore, instrumentTransaction, options);
    },
  };
  for (const name of ["getDoc", "getDocFromServer", "getDocs", "getDocsFromServer"])
    wrappers[name] = countReads("appReads", sdk[name]);
  for (const name of ["addDoc", "setDoc", "updateDoc", "deleteDoc"])
    wrappers[name] = countWrites("appWrites", sdk[name]);
  return { ...sdk, ...wrappers };
}

/** Counts the Admin SDK's operations in this process. Its other methods delegate to these. */
export function instrumentAdminSdk() {
  const wrapMethod = ({ prototype }, name, wrap, counter) => {
    const wrapper = wrap(counter, prototype[name]);
    vi.spyOn(prototype, name).mockImplementation(wrapper);
  };
  for (const type of [Query, Transaction]) wrapMethod(type, "get", countReads, "functionReads");
  for (const type of [Firestore, Transaction])
    wrapMethod(type, "getAll", countReads, "functionReads");
  for (const name of ["create", "set", "update", "delete"])
    wrapMethod(WriteBatch, name, countWrites, "functionWrites");
}
