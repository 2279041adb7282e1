import type { ReactElement } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import type { Action } from "./button";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps extends Action {
  icon: IconName;
  /** Shown in a corner badge when above 0. Include it in `label` for screen readers. */
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  badgeCount = 0,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} />
      {badgeCount > 0 && (
        <View style={styles.badge} aria-hidden>
          <AppText variant="tab" color="onAccent">
            {badgeCount > 99 ? "99+" : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.card,
  },
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: 2.5,
    alignItems: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.danger,
  },
}));
