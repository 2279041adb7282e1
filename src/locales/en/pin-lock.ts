export const pinLock = {
  title: "PIN lock",
  on: "On",
  off: "Off",
  clearedBySignIn: "Signing in cleared your PIN. You can set a new one in Settings.",
  settings: {
    enabled: "Your PIN is on",
    disabled: "Keep your money matters private",
    description: "With a 4-digit PIN, Siloy locks when it opens and after a minute away.",
    note: "The PIN stays on this phone. It also hides Siloy in the app switcher.",
    noteAndroid:
      "The PIN stays on this phone. It also hides Siloy in recent apps and blocks screenshots.",
  },
  actions: {
    set: "Set a PIN",
    change: "Change PIN",
    remove: "Remove PIN",
    biometrics: "Fingerprint or face",
  },
  results: {
    set: "PIN set",
    change: "PIN changed",
    remove: "PIN removed",
    biometrics: "Fingerprint or face unlock is on",
  },
  steps: {
    current: { title: "Enter your current PIN", hint: "To confirm that it's you." },
    choose: { title: "Choose a new PIN", hint: "Pick 4 digits that others won't guess." },
    confirm: { title: "Enter it again", hint: "To make sure it's the one you meant." },
  },
  pad: {
    progress: "{{digitCount}} of {{totalCount}} digits entered",
    backspace: "Delete last digit",
    incorrect: "That wasn't your PIN.",
    incorrectWithTries_one: "That's not your PIN. {{count}} try left before a short wait.",
    incorrectWithTries_other: "That's not your PIN. {{count}} tries left before a short wait.",
    lockout: "Too many tries. Try again in {{countdown}}.",
    mismatch: "Those didn't match. Choose your PIN again.",
    storageFailed:
      "Siloy couldn't use this phone's secure storage. Free up some space, then try again.",
  },
  unlock: {
    title: "Enter your PIN",
    hint: "Siloy is locked.",
    forgot: "Forgot PIN",
    signOut: "Sign out",
  },
  forgotten: {
    title: "Forgot your PIN?",
    message:
      "Sign out, then sign in with your password to clear it. You'll need the internet for that. Nothing is lost, not even changes that haven't synced.",
  },
  unreadable: {
    title: "Siloy can't check your PIN",
    message:
      "This phone's secure storage can't be read, so Siloy stays locked. Try again, or sign out and sign in with your password. Nothing is lost.",
  },
  biometrics: {
    title: "Unlock with fingerprint or face",
    description: "Works for every fingerprint or face saved on this phone",
    prompt: "Unlock Siloy",
    cancel: "Use PIN",
  },
} as const;
