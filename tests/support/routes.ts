const LEGAL_ROUTES = [
  { href: "/privacy", heading: "Privacy", text: "Siloy has no ads and" },
  { href: "/terms", heading: "Terms", text: "Siloy is a record and" },
];

/** The routes of a signed-out user. Each shows a heading equal to `heading` and contains `text`. */
export const SIGNED_OUT_ROUTES = [
  { href: "/welcome", heading: "Kumusta! I'm Siloy.", text: "Get started" },
  { href: "/sign-in", heading: "Sign in", text: "Welcome to Siloy" },
  { href: "/sign-up", heading: "Create your account", text: "Referral code" },
  { href: "/reset-password", heading: "Reset password", text: "Send reset link" },
  ...LEGAL_ROUTES,
];

/** Returns the routes of the sample household's owner. `text` is what they show offline. */
export function listAccountRoutes(ownerId) {
  const getQuery = (templateId) => `?obligationId=${ownerId}-${templateId}`;
  return [
    ["/", "Magandang umaga", "Next dues"],
    ["/debts", "Debts & bills", "Phone hulugan"],
    ["/budget", "Budget", "Pamasahe"],
    ["/earn", "Earn", "earnings"],
    ["/settings", "Settings", "Haptics"],
    [`/debt/${ownerId}-electricity`, "Electricity", "₱3,105.80"],
    [`/debt-history${getQuery("credit_card")}`, "Credit card", "Groceries"],
    [`/debt-schedule${getQuery("hulugan")}`, "Phone hulugan", "₱1,599"],
    ["/debt-form", "New debt or bill", "Paluwagan"],
    [`/debt-form${getQuery("government_loan")}`, "Edit details", "Interest"],
    [`/record-payment${getQuery("utang")}`, "Record payment", "Utang kay Ate"],
    [`/add-charge${getQuery("utang")}`, "Add a charge", "Utang kay Ate"],
    [`/card-statement${getQuery("credit_card")}`, "Enter statement", "Minimum due"],
    [`/celebration${getQuery("cleared")}`, "Bayad na!", "Washing machine is fully paid."],
    [`/receipt${getQuery("utang")}&paymentId=${ownerId}-utang-0`, "Receipt", "No receipt yet"],
    [`/reminder-form${getQuery("electricity")}`, "New reminder", "Repeat"],
    ["/reminder-settings", "Reminders", "Upcoming alerts"],
    ["/inbox", "Inbox", "all caught up"],
    [`/share${getQuery("electricity")}`, "Electricity", "Jose"],
    ["/invites", "Invites", "Invites"],
    [`/budget-entry?entryId=${ownerId}-budget-0`, "Edit income", "How often"],
    ["/paydays", "Paydays", "Electricity"],
    ["/calendar", "Calendar", "Yours to pay in"],
    ["/progress", "Progress", "Remaining by category"],
    ["/analytics", "Analytics", "Upcoming bills"],
    ["/payment-history", "Payment history", "You paid"],
    ["/payoff-plan", "Payoff plan", "Sangla: ring"],
    ["/payout", "Request a payout", "Request a payout"],
    ["/premium", "Siloy Premium", "What you get"],
    ["/backup", "Backup and restore", "Restore from file"],
    ["/import-export", "Import and export", "CSV"],
    // Without a picked file it redirects.
    ["/import-preview", "Import and export", "CSV"],
    ["/appearance", "Appearance", "Dark"],
    ["/edit-name", "Edit name", "Your name"],
    ["/pin-settings", "PIN lock", "Set a PIN"],
    ["/pin-entry?action=set", "Set a PIN", "Choose a new PIN"],
    ["/change-password", "Change password", "Current password"],
    ["/resume-sync", "Sign in again", "Password"],
    ["/delete-account", "Delete account", "This can't be undone"],
    ["/people", "People", "Mang Boy"],
    ["/person?payee=Ate%20Liza", "Ate Liza", "Office paluwagan"],
    ["/help", "Help", "How do I record a payment?"],
    ["/about", "About", "Siloy"],
    ["/unknown-link", "Nothing here", "Go to Home"],
  ]
    .map(([href, heading, text]) => ({ href, heading, text }))
    .concat(LEGAL_ROUTES);
}
