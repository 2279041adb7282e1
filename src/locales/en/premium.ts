export const premium = {
  title: "Siloy Premium",
  pitch: {
    heading: "Extra peace of mind",
    message:
      "Debts, reminders, sharing and your budget are always free. Premium adds a little more.",
  },
  subscribed: {
    heading: "You have Premium",
    since: "Since {{date}}. Salamat for supporting Siloy!",
    manageTitle: "Your subscription",
    renewal: "It renews automatically unless you've cancelled.",
    lapse: "If Premium ends, the backups you have aren't deleted.",
  },
  benefits: {
    title: "What you get",
    backups: {
      title: "Automatic daily backups",
      description: "The latest 30 are kept in the cloud. Free accounts keep 3 manual backups.",
    },
    accents: { title: "More colors", description: "Rose, bronze and graphite accents." },
    outfits: {
      title: "Outfits for your siloy",
      description: "A salakot, sampaguita or sunglasses.",
    },
  },
  price: { month: "{{price}} a month", year: "{{price}} a year" },
  renewal: {
    month: "Renews automatically every month, charged to your app store account.",
    year: "Renews automatically every year, charged to your app store account.",
  },
  cancellation:
    "Cancel any time in your store's subscription settings, at least 24 hours before it renews.",
  subscribe: "Subscribe",
  restore: "Restore purchases",
  unavailable: {
    title: "Subscriptions are unavailable",
    message:
      "Premium can't be bought on this phone right now. Everything else in Siloy works as usual.",
  },
  offerFailed: "Can't reach the store to get the price. Check your connection.",
  outcomes: {
    subscribed: "Premium is on. Salamat!",
    cancelled: "Purchase cancelled. You weren't charged.",
    failed:
      "The purchase didn't go through. Try again, or tap Restore purchases if you were charged.",
    unverified:
      "We're still confirming your purchase. It finishes by itself once you're online, so there's no need to pay again.",
    not_subscribed: "This store account has no active subscription.",
    restore_failed: "Couldn't check your purchases. Check your connection and try again.",
    invalid_receipt:
      "The store didn't confirm this purchase. If you were charged, ask the store for a refund.",
    receipt_claimed:
      "This subscription belongs to another Siloy account. Sign in to that one to use it.",
  },
} as const;
