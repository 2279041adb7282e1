import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  memo,
  useState,
} from "react";

import { TextInput, type TextInputProps } from "react-native";

import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { PlainStyleSheet, PlainView } from "@/components/ui/plain-view";
import { getMaximumFontScale } from "@/styles/text-scale";
import { TOKENS } from "@/styles/themes";

import { InputBody } from "./field";

export interface TextBoxProps extends Omit<TextInputProps, "style"> {
  /** The input's accessible name. */
  label: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
  isInvalid?: boolean;
  isLarge?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

/** A carded text input that is not bound to a form. */
export const TextBox = memo(function TextBox({
  label,
  isInvalid,
  isLarge,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBody isInvalid={isInvalid} isFocused={isFocused}>
      {!!prefix && <PlainView>{prefix}</PlainView>}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.muted}
        maxFontSizeMultiplier={getMaximumFontScale(isLarge ? "display" : "body")}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isLarge && styles.large, inputProps.multiline && styles.multiline]}
      />
      {!!suffix && <PlainView style={plainStyles.suffix}>{suffix}</PlainView>}
    </InputBody>
  );
});

const plainStyles = PlainStyleSheet.create({
  suffix: { minWidth: TOKENS.size.touchTarget, marginRight: -10, alignItems: "center" },
});

const styles = StyleSheet.create((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontSize: theme.size.inputFont,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  large: {
    paddingVertical: theme.spacing.md,
    fontSize: theme.typography.title.fontSize,
    fontWeight: "700",
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
}));
