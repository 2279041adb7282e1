export const onboarding = {
  welcome: {
    title: "Kumusta! I'm Siloy.",
    message: "Let's make due dates easier.",
    benefits: {
      tracking: "Every bill, hulugan and utang in one place, even offline",
      reminders: "Reminders that keep coming until it's paid",
      household: "Share bills with family, and see what's left of your sweldo",
    },
    start: "Get started",
  },
  firstBill: {
    greeting: "Kumusta, {{name}}!",
    unnamedGreeting: "Kumusta!",
    title: "Add your first debt or bill",
    message: "Tell me how much and when. I'll keep track, and remind you until it's paid.",
    templates: "Or start with one of these",
  },
} as const;
