import { useEffect, useState } from "react";

import { STORAGE_KEY_PREFIX } from "@/data/persistence/account-storage";
import { logError } from "@/lib/log-error";
import { useServices } from "@/services/services-context";

/** Belongs to the device, so it outlives sign-out and account deletion. */
const HAS_SIGNED_IN_KEY = `${STORAGE_KEY_PREFIX}has-signed-in`;

/** Returns whether no account has ever been open on this device, or undefined while that is read. */
export function useIsFirstRun(isSignedIn: boolean): boolean | undefined {
  const { storage } = useServices();
  const [isFirstRun, setIsFirstRun] = useState<boolean>();
  if (isSignedIn && isFirstRun !== false) setIsFirstRun(false);

  useEffect(() => {
    if (isSignedIn)
      storage
        .setItem(HAS_SIGNED_IN_KEY, "true")
        .catch((error) => logError("Writing the first-run flag", error));
  }, [storage, isSignedIn]);

  useEffect(() => {
    if (isFirstRun !== undefined) return;
    storage.getItem(HAS_SIGNED_IN_KEY).then(
      (flag) => setIsFirstRun(flag === null),
      (error) => {
        logError("Reading the first-run flag", error);
        setIsFirstRun(false);
      },
    );
  }, [storage, isFirstRun]);

  return isFirstRun;
}
