export const backup = {
  title: "Backup and restore",
  backUpNow: "Back up now",
  backedUp: "Backup saved",
  hero: {
    label: "Last cloud backup",
    none: "None yet",
    loading: "Checking…",
    offline: "You're offline",
    manual: "Save a copy you can come back to after a mistake.",
    automatic: "Premium also backs you up every night.",
  },
  file: {
    title: "Backup file",
    export: "Export file",
    exportHint: "Your records and receipts in one zip. It has no password, so keep it private.",
    restore: "Restore from file",
    restoreHint: "Choose a zip exported from this account.",
  },
  cloud: {
    title: "Cloud backups",
    manual: "Manual",
    automatic: "Daily",
    debtCount_one: "{{count}} debt or bill",
    debtCount_other: "{{count}} debts and bills",
    restore: "Restore",
    empty: "Tap Back up now to save your first one.",
    offline: "Connect to see your cloud backups.",
    freeRetention:
      "Your {{manual}} latest manual backups are kept. Premium adds a daily backup and keeps the last {{automatic}}.",
    premiumRetention:
      "Your {{automatic}} latest daily backups and {{manual}} latest manual ones are kept.",
    seePremium: "See Premium",
  },
  safetyCopy: {
    message: "A copy of what you had just before stays on this phone until you sign out.",
    undo: { title: "Restored on {{date}}", action: "Undo restore" },
    redo: { title: "Restore undone on {{date}}", action: "Redo restore" },
  },
  steps: {
    syncing: "Getting your latest changes…",
    uploading: "Saving your backup…",
    packing: "Preparing your file…",
    downloading: "Downloading the backup…",
    checking: "Checking the backup…",
    restoring: "Restoring…",
  },
  review: {
    restore: {
      title: "Restore this backup?",
      message:
        "Your records and settings go back to this date on all your devices. Debts shared with you, and payments by other people, stay as they are. You can undo this afterwards.",
      confirm: "Restore",
    },
    undo: {
      title: "Undo the restore?",
      message:
        "Your records and settings go back to how they were just before the restore, on all your devices. Changes you made since then are removed too.",
      confirm: "Undo restore",
    },
    savedOn: "Saved on",
    counts: {
      obligations: "Debts and bills",
      payments: "Payments and charges",
      receipts: "Receipts",
      reminders: "Reminders",
      budgetEntries: "Income and expenses",
    },
    removed_one: "{{count}} debt or bill isn't in this copy and will be removed",
    removed_other: "{{count}} debts and bills aren't in this copy and will be removed",
    sharesEnd: "This sharing will end",
    share: "{{name}}, with {{email}}",
    inviteAgain: "If you change your mind, you'll need to invite them again.",
    unsynced: "This phone isn't fully synced. Recent changes from your other devices may stay.",
  },
  results: {
    restored: "Backup restored",
    undone: "Restore undone",
    unchanged: "Everything already matches this backup",
    withoutReceipts_one: "Restored, except {{count}} receipt photo that was never uploaded",
    withoutReceipts_other: "Restored, except {{count}} receipt photos that were never uploaded",
  },
  partialExport: {
    title_one: "Export without {{count}} receipt photo?",
    title_other: "Export without {{count}} receipt photos?",
    message:
      "Some photos aren't on this phone and couldn't be downloaded. Everything else will be in the file.",
    confirm: "Export anyway",
  },
  failures: {
    backup: "Your backup wasn't saved",
    export: "Your file wasn't exported",
    restore: "This backup can't be restored",
  },
  causes: {
    unreadable_archive:
      "The file couldn't be unzipped. Check that it's a complete zip with no password, and that your phone has free space.",
    not_a_backup: "This file isn't a Siloy backup. Choose a zip made with Export file.",
    corrupt: "It's damaged or incomplete, or it was edited after it was saved. Try another backup.",
    other_user: "It belongs to another account. Sign in to that account to restore it.",
    newer_format: "It was made by a newer version of Siloy. Update the app, then try again.",
    expired: "It was replaced by a newer backup. Pull down to refresh the list.",
    pull_incomplete:
      "Your account hasn't finished downloading to this phone. Connect to the internet, then try again.",
    offline: "Siloy couldn't reach the cloud. Check your connection, then try again.",
    receipts_offline:
      "Some of its receipt photos need to be downloaded. Connect to the internet, then try again.",
    backupJsonBytes: "Its records are over the limit of {{limit}}.",
    backupUnpackedBytes: "With its receipts, it's over the limit of {{limit}} when unzipped.",
    obligationCount: "It's over the limit of {{limit}} debts and bills.",
    ledgerRowCount: "It's over the limit of {{limit}} payments and charges.",
  },
} as const;
