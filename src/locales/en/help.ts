export const help = {
  faq: {
    title: "Help",
    search: "Search help",
    noMatchTitle: "No answer has those words",
    noMatchMessage: "Try one word, like reminder, interest or PIN.",
    topics: {
      payments: "Debts and payments",
      figures: "The numbers",
      reminders: "Reminders",
      sharing: "Sharing",
      data: "Your data",
    },
    pay: {
      question: "How do I record a payment?",
      answer:
        "Tap a due on Home, check the amount and tap Save. Part payments are fine. Siloy only keeps the record, so pay your biller or lender the way you usually do.",
    },
    mistake: {
      question: "I recorded the wrong amount",
      answer:
        "Open the debt or bill and tap the payment under History. Choose Correct to change it, or Undo to take it out of the balance.",
    },
    varyingBill: {
      question: "My bill is different every month",
      answer:
        "Add it with the usual amount. When you record a different amount, Siloy asks whether that settles the bill. The next due goes back to the usual amount.",
    },
    card: {
      question: "How do I keep a credit card up to date?",
      answer:
        "Open the card and choose Enter statement each time one arrives. Siloy matches the bank's balance and takes the minimum as your next due. It never guesses a card's interest.",
    },
    lending: {
      question: "Can I track money I lent?",
      answer:
        "Yes. Add it as Pautang, and it's counted apart from what you owe. Open it and choose Write a follow-up for a polite message in English or Filipino. Siloy never sends it for you.",
    },
    totalOwed: {
      question: "What counts in Total owed?",
      answer:
        "What's left on your own debts, plus your unpaid bills. Once a bill is paid, it counts again in the month of its next due. Money you lent, archived items and what others share with you are left out.",
    },
    leftAfterDues: {
      question: "Why did Left after dues go up when I paid?",
      answer:
        "It's your income, less living expenses and the dues still unpaid this month, so paying a due raises it. Free to spend also takes off what you've paid this month. Go by that one when you spend.",
    },
    interest: {
      question: "When is interest added?",
      answer:
        "On a monthly-interest debt, once each due date has passed, or on the day itself if you pay then. Flat interest is on the starting balance, and diminishing interest is on what's left. Siloy never adds interest on interest.",
    },
    missingAlert: {
      question: "A reminder didn't arrive",
      answer:
        "Check that the debt has a reminder that isn't paused. Then open Settings › Reminders to check permissions and quiet hours, and to send a test. Open Siloy at least every two weeks, and after a force stop, so it can line up the next reminders.",
    },
    staleAlert: {
      question: "I was reminded of something already paid",
      answer:
        "A payment recorded on another phone reaches this one when it next syncs, which can take hours while Siloy is closed. Open Siloy while online, and the reminders for that due stop.",
    },
    invite: {
      question: "How do I share a bill with family?",
      answer:
        "Open it, choose Invite and enter their email. A viewer can only look, and a payer can record payments too. Only you can edit or delete it. Siloy sends no invitation email, so let them know.",
    },
    missingInvite: {
      question: "I can't find an invite",
      answer:
        "Sign in with the email that was invited, then open Settings › Invites. Invites show only once you've verified that email.",
    },
    offline: {
      question: "What works without internet?",
      answer:
        "Adding debts, recording payments, reminders and your budget. Changes are saved on this phone and sync when you're back online. Signing in, invites, cloud backups, Premium and Earn need a connection.",
    },
    newPhone: {
      question: "I'm changing phones",
      answer:
        "On the old phone, check that Settings says everything is synced. Then sign in on the new one and allow notifications. A PIN stays on the phone where you set it, so set it again.",
    },
    restore: {
      question: "I deleted something by mistake",
      answer:
        "If you made a backup before deleting it, restore that in Settings › Backup and restore. Your other records go back to that day too, so read the summary before you confirm.",
    },
    forgottenPin: {
      question: "I forgot my PIN",
      answer:
        "Choose Forgot PIN on the lock screen, then sign in with your password. That clears the PIN and keeps your records.",
    },
  },
  about: {
    title: "About",
    appName: "Siloy",
    version: "Version {{version}}",
    purpose: {
      title: "Made for Filipino households",
      body: "Siloy keeps your bills, hulugan and utang in one place, reminds you until they're paid, and shows what's left of your sweldo. Tracking, reminders, sharing and the budget are free, with no ads.",
    },
    bird: {
      title: "Why a siloy?",
      body: "The siloy, or black shama, is a songbird found only in Cebu. It's more often heard than seen, like a good reminder.",
    },
    languages: {
      title: "English and Filipino",
      body: "Siloy follows your phone's language, and you can change it in Settings. The Filipino text was translated by an AI model.",
    },
  },
  privacy: {
    title: "Privacy",
    summary:
      "Siloy has no ads and no tracking tools. It never reads your contacts, messages or location, and never contacts your lenders or borrowers.",
    collected: {
      title: "What Siloy keeps",
      body: "Your email, name and preferences, and what you enter: debts, bills, names of lenders and borrowers, payments, notes, receipt photos, reminders, your budget and the emails you invite. It also keeps your cloud backups, and a random ID for each signed-in phone so that updates reach it.",
    },
    storage: {
      title: "Where it's kept",
      body: "On your phone and on Google's Firebase, which also handles your password and sign-in. Your records are encrypted on their way there, but not end to end, so those who run Siloy's servers can access them.",
    },
    access: {
      title: "What other users see",
      body: "Only what you share. Someone you invite sees your name, or the first part of your email if you gave none, and the name of the debt or bill. Once they accept, they see its details, notes, history, receipts and members. You can remove them at any time. Your budget and your other debts are never shown to them.",
    },
    earnings: {
      title: "Premium and referrals",
      body: "For Premium, Siloy keeps a record of the subscription and never sees your card. If you sign up with a code, its owner sees that someone signed up and whether they paid for Premium, but not who. When you request a payout, the program's administrators see the account details you give.",
    },
    permissions: {
      title: "Permissions",
      body: "Notifications are for reminders and for news of sharing and earnings. The camera is only for receipts, and from your gallery Siloy gets only the photo you pick. Location details are removed from receipt photos.",
    },
    device: {
      title: "On this phone",
      body: "Your PIN never leaves this phone, and Siloy never receives your fingerprint or face. The PIN locks the screens; it doesn't encrypt your records or cover notifications. You can hide amounts in alerts under Settings › Reminders.\n\nSigning out removes your records from the phone, except changes that haven't synced yet.",
    },
    export: {
      title: "Getting a copy",
      body: "Export your records and receipts at any time under Settings › Backup and restore. The file isn't encrypted, so keep it somewhere safe.",
    },
    deletion: {
      title: "Deleting",
      body: "A debt you delete is hidden, but stays on the server with its payments and receipts until you delete your account. Settings › Delete account erases your records, receipts and cloud backups.\n\nThree things remain: payments and receipts you added to other people's debts; subscription, referral and payout records without your name or account details; and your account's random ID, so that your other phones know to erase their copy. If you signed up with a referral code, Siloy may also keep a scrambled form of your email, only so that it can't be referred twice.",
    },
  },
  terms: {
    title: "Terms",
    summary:
      "Siloy is a record and a reminder. It doesn't lend, collect or pay bills for you, and it isn't financial or legal advice.",
    figures: {
      title: "The figures come from you",
      body: "Balances, interest, plans and statements are worked out from what you and the people you share with enter. A lender may count differently or add fees, so check with them before you rely on a figure. Recording a payment in Siloy doesn't pay anyone.",
    },
    reminders: {
      title: "Reminders depend on your phone",
      body: "A reminder can be late or missed when your phone is off, blocks notifications or limits Siloy to save battery, or when Siloy hasn't been opened for more than two weeks. Paying on time is still up to you.",
    },
    account: {
      title: "Your account",
      body: "Use an email that's yours, and keep your password to yourself. An account holds up to {{debtLimit}} debts and bills and {{rowLimit}} payments and charges. Changes that haven't synced exist only on your phone, and are lost if you remove the app.",
    },
    sharing: {
      title: "Sharing and messages",
      body: "You decide who sees a debt and who may record payments on it. Their payments stay in its history after they leave. Follow-ups and statements are sent by you, not by Siloy. Don't use them to harass or shame anyone.",
    },
    premium: {
      title: "Premium",
      body: "Premium is optional. Where it's offered, it's a subscription through the App Store or Google Play, at the price shown before you subscribe. It renews until you cancel it in that store, which also handles refunds. If it ends, you keep your records and backups.",
    },
    referrals: {
      title: "Referrals",
      body: "Earnings are not guaranteed. You earn one commission when someone who signed up with your code first pays for Premium. It's pending for {{releaseDelayDays}} days, may be held for review, and is cancelled by a refund within those days. Payouts start at {{minimumPayout}}, one at a time. The full program terms are on the Earn tab.",
    },
    leaving: {
      title: "Leaving",
      body: "You can delete your account in Settings, except while a payout is on its way. You give up earnings that haven't been paid out. Deleting your account doesn't cancel a store subscription.",
    },
  },
} as const;
