import {
  type EarningsServices,
  createEarningsServices,
} from "@/services/earnings/earnings-services";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

export function createDevEarningsServices(firebase: FirebaseClient): EarningsServices {
  return createEarningsServices(firebase);
}
