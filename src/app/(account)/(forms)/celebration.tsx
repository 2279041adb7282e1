import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import {
  type CelebrationParams,
  CelebrationScreen,
} from "@/features/payments/screens/celebration-screen";

export default function CelebrationRoute(): ReactElement {
  return <CelebrationScreen {...useLocalSearchParams<CelebrationParams>()} />;
}
