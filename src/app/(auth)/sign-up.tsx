import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { SignUpScreen } from "@/features/auth/screens/sign-up-screen";

export default function SignUpRoute(): ReactElement {
  return <SignUpScreen linkedReferralCode={useLocalSearchParams<{ code?: string }>().code} />;
}
