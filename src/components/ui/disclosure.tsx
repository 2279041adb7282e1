import { type ReactElement, type ReactNode, useState } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface DisclosureProps {
  /** Defaults to "More options". */
  label?: string;
  /** Expands the content, for example because a field in it has an error. */
  isExpansionRequired?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  isExpansionRequired = false,
  children,
}: DisclosureProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpansionRequired && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        haptic="selection"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" color="accent">
          {label ?? t("actions.moreOptions")}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="accent" size={18} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.sm,
    minHeight: theme.size.touchTarget,
    paddingVertical: theme.spacing.sm,
  },
}));
