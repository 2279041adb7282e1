import {
  type Firestore,
  collection,
  getCountFromServer,
  getDocsFromServer,
  query,
  where,
} from "firebase/firestore";

import { CallableError } from "@/domain/callable-contract";
import { commissionSchema, payoutSchema } from "@/domain/earnings/records";
import { TimeoutError, withTimeout } from "@/lib/async/with-timeout";

import type { EarningsGateway } from "./earnings-gateway";

const READ_TIMEOUT_MS = 15_000;

function awaitServer<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, READ_TIMEOUT_MS).catch((cause: { code?: string }) => {
    const isOffline = cause instanceof TimeoutError || cause.code === "unavailable";
    throw isOffline ? new CallableError("offline", { cause }) : cause;
  });
}

export function createFirestoreEarningsGateway(firestore: Firestore): EarningsGateway {
  return {
    async loadEarnings(userId) {
      const [commissions, payouts] = await awaitServer(
        Promise.all([
          getDocsFromServer(
            query(collection(firestore, "commissions"), where("referrerId", "==", userId)),
          ),
          getDocsFromServer(query(collection(firestore, "payouts"), where("userId", "==", userId))),
        ]),
      );
      return {
        commissions: commissions.docs.map((snapshot) => commissionSchema.parse(snapshot.data())),
        payouts: payouts.docs.map((snapshot) => payoutSchema.parse(snapshot.data())),
      };
    },
    async countReferrals(userId) {
      const referrals = query(
        collection(firestore, "referrals"),
        where("referrerId", "==", userId),
      );
      const [signedUp, converted, pending] = await awaitServer(
        Promise.all([
          getCountFromServer(referrals),
          getCountFromServer(query(referrals, where("status", "==", "converted"))),
          getCountFromServer(query(referrals, where("status", "==", "signed_up"))),
        ]),
      );
      return {
        signedUpCount: signedUp.data().count,
        convertedCount: converted.data().count,
        pendingCount: pending.data().count,
      };
    },
  };
}
