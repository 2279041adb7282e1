import type { ReactElement } from "react";

import { Stack } from "expo-router";

import { OverlayHost } from "@/components/feedback/overlay-host";

export function AuthLayout(): ReactElement {
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayHost>
  );
}
