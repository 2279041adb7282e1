export const inbox = {
  title: "Inbox",
  bellUnread: "Inbox, {{unreadCount}} unread",
  unreadCount: "{{unreadCount}} unread",
  unread: "New",
  settled: "Taken care of",
  markAllRead: "Mark all as read",
  invites: "Invites",
  emptyTitle: "You're all caught up",
  emptyMessage: "Reminders and news about shared bills will show up here.",
  unknownName: "A debt or bill",
  unknownActor: "Someone",
  payment_recorded: "{{actorName}} recorded a payment",
  invite_received: "{{actorName}} wants to share with you",
  invite_accepted: "{{actorName}} accepted your invite",
  share_ended: {
    revoked: "This is no longer shared with you.",
    deleted: "This was deleted, so it's no longer shared with you.",
    restored:
      "The owner restored a backup. This, and anything else it removed, is no longer shared with you.",
    left: "{{actorName}} left, and no longer sees it.",
  },
  commission_approved: {
    title: "Commission approved",
    body: "See it in your earnings.",
  },
  commission_voided: {
    title: "Commission cancelled",
    body: "It no longer qualifies under the program terms.",
  },
  referral_ineligible: {
    title: "A referral didn't qualify",
    body: "It won't earn a commission. See the program terms.",
  },
  payout_processing: {
    title: "Payout in progress",
    body: "We'll tell you once it's sent.",
  },
  payout_sent: {
    title: "Payout sent",
    body: "Check the account that you gave us.",
  },
  payout_rejected: {
    title: "Payout couldn't be sent",
    body: "The amount is back in your available balance.",
  },
  change_refused: {
    titles: {
      users: "Your settings weren't saved",
      obligations: "A change wasn't saved",
      payments: "A payment wasn't saved",
      receipts: "A receipt wasn't saved",
      reminders: "A reminder wasn't saved",
      budgetEntries: "A budget entry wasn't saved",
    },
    body: "It couldn't be synced, so it was undone on this phone.",
    accessEnded: "Your access may have changed, so it was undone. Please let the owner know.",
  },
  edit_superseded: {
    title: "A newer edit replaced yours",
    body: "It was also changed on another device, and that version was kept.",
  },
  storage_damaged: {
    title: "Please check your latest entries",
    body: "Some data on this phone couldn't be read. Changes that hadn't synced may be missing.",
  },
} as const;
