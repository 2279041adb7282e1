export const earn = {
  deletion: {
    forfeited: "You'll give up {{amount}} in referral earnings that haven't been paid out.",
    unknownAmount: "You'll give up any referral earnings that haven't been paid out.",
    payoutOpen:
      "Your {{amount}} payout is still on its way. You can delete your account once it's settled.",
  },
} as const;
