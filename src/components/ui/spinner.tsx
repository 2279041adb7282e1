import type { ReactElement } from "react";

import { ActivityIndicator } from "react-native";

import { useTranslation } from "react-i18next";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

export function Spinner({
  color = "accent",
  isDecorative,
}: {
  color?: ColorName;
  isDecorative?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  return (
    <ActivityIndicator
      color={theme.colors[color]}
      accessible={!isDecorative}
      accessibilityLabel={isDecorative ? undefined : t("loading")}
      aria-hidden={isDecorative}
    />
  );
}
