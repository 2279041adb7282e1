import { addMemberReminders } from "@/data/commands/add-member-reminders";
import { claimInvites } from "@/data/commands/claim-invites";
import type { Account, AccountWorker } from "@/data/session/account";
import type { AccountState } from "@/data/store/account-state";
import { logError } from "@/lib/log-error";
import type { CoreServices } from "@/services/core-services";

function hasNewInviteEntry({ inbox }: AccountState, previousState: AccountState): boolean {
  return (
    inbox !== previousState.inbox &&
    inbox.some(
      ({ id, kind }) =>
        kind === "invite_received" && !previousState.inbox.some((entry) => entry.id === id),
    )
  );
}

/** Claims invites on launch, on foreground and on their push, and adds members' default reminders. */
export function startSharingWorker({
  store,
  sync,
  services,
}: Account<CoreServices>): AccountWorker {
  let isClaimRequested = true;

  // A requested or failed claim waits for the next completed sync, which shows that the server is reachable.
  const claimIfSynced = (): void => {
    if (!isClaimRequested || sync.state.getState().status !== "synced") return;
    isClaimRequested = false;
    claimInvites(services).catch((error) => {
      isClaimRequested = true;
      logError("Claiming invites", error);
    });
  };
  const requestClaim = (): void => {
    isClaimRequested = true;
    claimIfSynced();
  };
  const addReminders = ({ shares, userId, isRecovering }: AccountState): void => {
    // A damaged shard may hide a reminder that the default would overwrite.
    if (!isRecovering && shares.some((share) => share.memberId === userId))
      addMemberReminders(store).catch((error) => logError("Adding default reminders", error));
  };

  addReminders(store.getState());
  const unsubscribers = [
    sync.state.subscribe(claimIfSynced),
    services.deviceEvents.subscribeToActivity(
      (activity) => activity === "active" && requestClaim(),
    ),
    store.state.subscribe((state, previousState) => {
      if (hasNewInviteEntry(state, previousState)) requestClaim();
      if (state.shares !== previousState.shares || state.items !== previousState.items)
        addReminders(state);
    }),
  ];
  return { stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()) };
}
