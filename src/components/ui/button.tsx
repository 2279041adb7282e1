import type { ReactElement } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { isTextOversized } from "@/styles/text-scale";
import type { ColorName } from "@/styles/themes";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Touchable, type TouchableProps } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "mango" | "link";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { content: "onAccent", background: "accent" },
  secondary: { content: "text", background: "card", border: "border" },
  danger: { content: "danger", background: "dangerSoft" },
  mango: { content: "onMango", background: "mango" },
  link: { content: "accent" },
};

const JUSTIFICATIONS = { left: "flex-start", center: "center", right: "flex-end" } as const;

/** A labelled action that a container renders as its own kind of button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action, Pick<TouchableProps, "disabled" | "testID" | "aria-label"> {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
  /** Places the label of a link at the edge that it shares with the text around it. */
  align?: keyof typeof JUSTIFICATIONS;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isBusy,
  isFlexible,
  align = "center",
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const color = VARIANT_COLORS[variant].content;
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button(variant),
        variant === "link" && styles.link(align),
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy ? (
        <Spinner color={color} isDecorative />
      ) : (
        icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={color} size={18} />
          </View>
        )
      )}
      <AppText
        variant={variant === "link" ? "footnoteStrong" : "bodyStrong"}
        color={color}
        align={align}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  button: (variant: ButtonVariant) => {
    const { background, border } = VARIANT_COLORS[variant];
    return {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: theme.spacing.sm,
      minHeight: theme.size.control,
      maxWidth: "100%",
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.sm,
      borderRadius: theme.radius.card,
      borderWidth: 1,
      borderColor: border ? theme.colors[border] : "transparent",
      backgroundColor: background ? theme.colors[background] : "transparent",
    };
  },
  link: (align: keyof typeof JUSTIFICATIONS) => ({
    justifyContent: JUSTIFICATIONS[align],
    minHeight: theme.size.touchTarget,
    minWidth: theme.size.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
  }),
  icon: { display: isTextOversized(runtime.screen.width, runtime.fontScale) ? "none" : "flex" },
  flexible: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * runtime.fontScale },
}));
