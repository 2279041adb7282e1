import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ResetPasswordScreen } from "@/features/auth/screens/reset-password-screen";

export default function ResetPasswordRoute(): ReactElement {
  return <ResetPasswordScreen initialEmail={useLocalSearchParams<{ email?: string }>().email} />;
}
