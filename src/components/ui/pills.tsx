import { type ReactElement, memo } from "react";

import { View, type ViewProps } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./app-text";
import type { Action } from "./button";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface PillProps extends Action {
  icon?: IconName;
  isSelected?: boolean;
  role?: "button" | "radio" | "checkbox" | "tab";
}

export function Pill({
  label,
  icon,
  isSelected = false,
  role = "button",
  onPress,
}: PillProps): ReactElement {
  const color = isSelected ? "onAccent" : "text";
  const selectionProps =
    role === "button"
      ? {}
      : role === "tab"
        ? { "aria-selected": isSelected }
        : { "aria-checked": isSelected };
  return (
    <Touchable
      role={role}
      {...selectionProps}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={styles.pill(isSelected)}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <AppText variant="footnoteStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Pills that wrap. Their touch targets already space the lines. */
export function PillRow(props: Omit<ViewProps, "style">): ReactElement {
  return <View role="group" {...props} style={styles.group} />;
}

export interface PillOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface PillGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  role?: "radio" | "tab";
}

function PillOptions<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = "radio",
}: PillGroupProps<Value>): ReactElement {
  return (
    <PillRow role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role={role}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}

/** A single choice among pills that wrap. The cast keeps the type parameter, which `memo` drops. */
export const PillGroup = memo(PillOptions) as typeof PillOptions;

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.sm },
  touchTarget: {
    minHeight: theme.size.touchTarget,
    minWidth: theme.size.touchTarget,
    maxWidth: "100%",
    paddingVertical: theme.spacing.xs,
  },
  pill: (isSelected: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.accent : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.accent : theme.colors.card,
  }),
}));
