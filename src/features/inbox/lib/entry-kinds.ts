import type { IconName } from "@/components/ui/icon";
import type { InboxEntry } from "@/domain/schemas/notice";
import type { Tone } from "@/styles/themes";

interface EntryKind {
  icon: IconName;
  tone: Tone;
  /** The screen that an entry opens instead of its obligation. */
  route?: "/invites" | "/earn";
}

export const ENTRY_KINDS: Record<InboxEntry["kind"], EntryKind> = {
  reminder: { icon: "alarm-outline", tone: "warning" },
  payment_recorded: { icon: "cash-outline", tone: "success" },
  invite_received: { icon: "mail-outline", tone: "accent", route: "/invites" },
  invite_accepted: { icon: "people-outline", tone: "success" },
  share_ended: { icon: "person-remove-outline", tone: "accent" },
  commission_approved: { icon: "gift-outline", tone: "success", route: "/earn" },
  commission_voided: { icon: "gift-outline", tone: "warning", route: "/earn" },
  referral_ineligible: { icon: "gift-outline", tone: "warning", route: "/earn" },
  payout_processing: { icon: "wallet-outline", tone: "accent", route: "/earn" },
  payout_sent: { icon: "wallet-outline", tone: "success", route: "/earn" },
  payout_rejected: { icon: "wallet-outline", tone: "danger", route: "/earn" },
  change_refused: { icon: "alert-circle-outline", tone: "danger" },
  edit_superseded: { icon: "sync-outline", tone: "warning" },
  storage_damaged: { icon: "warning-outline", tone: "danger" },
};
