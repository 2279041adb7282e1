import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

import type { StoreApi } from "zustand";

import type { Account } from "@/data/session/account";
import type { Session } from "@/data/session/session";
import type { AccountState } from "@/data/store/account-state";
import type { SyncStatus } from "@/data/sync/sync-engine";
import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { ScreenUpdatesContext } from "@/lib/screen-updates";

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession requires a SessionContext provider");
  return session;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount requires an AccountContext provider");
  return account;
}

/** Reads `store`, whose changes arrive through the screen's `ScreenUpdates`. */
export function useScreenStore<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const updates = useContext(ScreenUpdatesContext);
  const subscribe = useCallback(
    (listener: () => void) =>
      updates ? updates.subscribe(store, listener) : store.subscribe(listener),
    [store, updates],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** `selector` must return a stable value: a primitive or a part of the state, not a new object. */
export function useAccountState<Selection>(
  selector: (state: AccountState) => Selection,
): Selection {
  return useScreenStore(useAccount().store.state, selector);
}

/** Returns the device's date, which changes at midnight and on foreground. */
export function useToday(): CalendarDate {
  return useAccountState((state) => state.today);
}

/** Returns undefined when the obligation is deleted, unknown or no longer shared with the user. */
export function useObligationItem(obligationId: string | undefined): ObligationItem | undefined {
  return useAccountState((state) => (obligationId ? state.itemsById.get(obligationId) : undefined));
}

export function useSyncStatus(): SyncStatus {
  return useScreenStore(useAccount().sync.state, (state) => state.status);
}

/** Returns whether the first download after sign-in is under way, so that "no data" is not known yet. */
export function useIsDownloading(): boolean {
  const { openedBy, sync } = useAccount();
  const hasCompletedPull = useAccountState((state) => state.hasCompletedPull);
  return useScreenStore(
    sync.state,
    ({ status }) => status === "syncing" && !hasCompletedPull && openedBy !== "sign_up",
  );
}

/** Returns whether the device holds the whole account: downloaded, and with no shard to recover. */
export function useIsAccountComplete(): boolean {
  const { openedBy } = useAccount();
  return useAccountState(
    (state) => (state.hasCompletedPull || openedBy === "sign_up") && !state.isRecovering,
  );
}
