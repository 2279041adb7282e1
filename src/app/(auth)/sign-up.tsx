import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { SignUpScreen } from "@/features/auth/screens/sign-up-screen";
import { useLinkedReferralCode } from "@/features/earn/hooks/use-linked-referral-code";

export default function SignUpRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <SignUpScreen linkedReferralCode={useLinkedReferralCode(code)} />;
}
