export const earn = {
  states: {
    offline: {
      title: "Connect to see your earnings",
      message: "Referrals and payouts need the internet. Your debts and bills still work offline.",
    },
    unauthenticated: {
      title: "Sign in again to see your earnings",
      message: "Your session has ended. Enter your password to continue.",
      action: "Sign in again",
    },
    failed: {
      title: "Your earnings didn't load",
      message: "Nothing is lost. Please try again in a moment.",
    },
  },
  code: {
    label: "Your referral code",
    pitch: "Earn {{amount}} when a friend signs up with your code and pays for Premium.",
    copy: "Copy code",
    copied: "Code copied",
    share: "Share your code",
    shareText:
      "I keep track of my utang and bills with Siloy. Sign up with my referral code {{code}}. Already have the app? Open {{link}}",
    shareFailed: "That didn't work. Please try again.",
    showQr: "Show QR code",
    qrTitle: "Scan to sign up",
    qrLabel: "QR code for referral code {{code}}",
    qrHint: "Once your friend has Siloy, their camera opens sign-up with your code filled in.",
  },
  balances: {
    available: "Available",
    pending: "Pending",
    paid: "Paid",
    shortfall: "{{amount}} more until you can request a payout",
    ready: "Ready for a payout",
    open: "{{amount}} is on its way",
    viewPayouts: "View your payout",
  },
  counts: {
    title: "Your referrals",
    signedUp: "Signed up",
    converted: "Converted",
    pending: "Pending",
    legend: "Converted friends have paid for Premium. Pending ones haven't yet.",
    empty: "No one has used your code yet. Share it to get started.",
  },
  releases: {
    title: "Pending commissions",
    commissionCount_one: "{{count}} commission",
    commissionCount_other: "{{count}} commissions",
    availableOn: "Available on {{date}}",
    held: "In review. Available from {{date}} if approved",
  },
  premium: { title: "About Premium", summary: "Daily backups, more colors and bird outfits" },
  terms: {
    title: "Program terms",
    notGuaranteedTitle: "Earnings are not guaranteed",
    notGuaranteed:
      "You earn only if friends choose to pay for Premium, so don't count on this for your bills.",
    code: "A friend enters your code when they sign up. It's one code per account, and never your own. Referring is free.",
    commission: "You earn {{amount}} once per friend, when they first pay for Premium.",
    release:
      "A commission is pending for {{dayCount}} days. It's cancelled if your friend gets a refund in that time.",
    review:
      "Past {{limit}} commissions in a day, we review the rest first. Fake or repeat accounts earn nothing.",
    payout: "Payouts start at {{minimum}}, one at a time, to a mobile wallet, bank or e-wallet.",
    deletion: "If you delete your account, you give up what hasn't been paid out.",
  },
  referral: {
    malformed:
      "A code has 8 letters and numbers, and never 0, 1, I, L or O. Check it, or leave it blank.",
    applied: "Referral code {{code}} applied",
    refusedTitle: "Code {{code}} wasn't applied",
    accountKept: "Your account is ready all the same.",
    refusals: {
      unknown_code: "No one has that referral code.",
      own_code: "You can't use your own referral code.",
      already_referred: "Your account already has a referral code.",
      previously_referred: "This email already used a referral code on an earlier account.",
      window_closed: "A code only works within 24 hours of signing up.",
      already_purchased: "A code only works before you buy Premium.",
    },
  },
  payout: {
    title: "Request a payout",
    submit: "Request payout",
    amount: "Amount",
    amountHint: "{{available}} available. Payouts start at {{minimum}}.",
    method: "Send to",
    suggestions: "Common choices",
    accountName: "Account name",
    accountNameHint: "Exactly as it appears on the account.",
    accountNumber: "Account number",
    methods: {
      mobile_wallet: {
        name: "Mobile wallet",
        provider: "Wallet name",
        numberHint: "The wallet's mobile number.",
        invalidNumber: "Enter a Philippine mobile number, like 0917 123 4567.",
      },
      bank: {
        name: "Bank",
        provider: "Bank name",
        numberHint: "The account's number, not the one on your card.",
        invalidNumber: "Enter an account number of 6 to 20 digits.",
      },
      e_wallet: {
        name: "E-wallet",
        provider: "E-wallet name",
        numberHint: "Its mobile number, account number or email.",
        invalidNumber: "Enter a mobile number, an account number of 6 to 20 digits, or an email.",
      },
    },
    confirm: {
      title: "Send {{amount}} to this account?",
      message:
        "{{providerName}}\n{{accountName}}\n{{accountNumber}}\n\nMoney sent to a wrong number can't be taken back.",
      submit: "Yes, request it",
    },
    requested: "Payout requested",
    lastRejected: "Your last request was rejected",
    openTitle: "Your payout",
    openMessage: "We'll tell you when it's sent. You can request another payout after that.",
    offline: "Can't reach Siloy. Check your connection and try again. It won't be requested twice.",
    failed: "Your request didn't go through. Please try again.",
    refusals: {
      payout_open: "You already have a payout on its way. Request another once it's sent.",
      below_minimum: "The minimum payout is {{minimum}}. You have {{available}} available.",
      insufficient_balance: "That's more than the {{available}} you have available.",
    },
  },
  history: {
    title: "Your requests",
    empty: "Your payout requests will show here.",
    rejection: "Returned to your balance. Reason: {{reason}}",
    statuses: {
      requested: "Requested",
      processing: "Processing",
      sent: "Sent",
      rejected: "Rejected",
    },
  },
  deletion: {
    forfeited: "You'll give up {{amount}} in referral earnings that haven't been paid out.",
    unknownAmount: "You'll give up any referral earnings that haven't been paid out.",
    payoutOpen:
      "Your {{amount}} payout is still on its way. You can delete your account once it's settled.",
  },
} as const;
