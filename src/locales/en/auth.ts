export const auth = {
  fields: {
    name: "Your name",
    email: "Email",
    password: "Password",
    passwordHint: "At least {{minimum}} characters.",
    referralCode: "Referral code",
    referralCodeHint: "Optional. A friend's code can only be added now.",
  },
  signIn: {
    title: "Sign in",
    heading: "Welcome to Siloy",
    message: "Every utang and bill in one place, and a reminder until it's paid.",
    submit: "Sign in",
    forgotPassword: "Forgot password?",
    createAccount: "Create an account",
  },
  signUp: {
    title: "Create your account",
    submit: "Create account",
    signIn: "I already have an account",
  },
  reset: {
    title: "Reset password",
    message: "Enter your email and we'll send you a link to choose a new password.",
    submit: "Send reset link",
    sent: "If {{email}} has an account, a reset link is on its way. Check your inbox and spam.",
  },
  errors: {
    passwordTooShort: "Use at least {{minimum}} characters.",
    invalid_credentials: "That email and password don't match. Check them and try again.",
    invalid_email: "Enter an email like name@example.com.",
    email_in_use: "That email already has an account. Sign in instead.",
    too_many_requests: "Too many tries. Wait a few minutes, then try again.",
    session_expired: "Please sign in again to continue.",
    offline: "Can't reach Siloy. Check your connection and try again.",
    unknown: "That didn't work. Please try again.",
  },
} as const;
