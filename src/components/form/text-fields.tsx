import { type ReactElement, type ReactNode, useState } from "react";

import { type FieldValues, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";

import { type BoundFieldProps, Field } from "./field";
import { TextBox, type TextBoxProps } from "./text-box";

/** The most characters that a large input shows on a narrow screen. */
const LARGE_AMOUNT_LENGTH = 10;

interface TextFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Omit<TextBoxProps, "value" | "onChangeText" | "ref"> {
  /** Quick choices, shown between the input and its error. */
  children?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  children,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={boxProps.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...boxProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
      {children}
    </Field>
  );
}

/** A peso amount, kept as text; validate it with `amountField`. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const text: string = useWatch({ control: props.control, name: props.name });
  const isLarge = props.isLarge && text.length <= LARGE_AMOUNT_LENGTH;
  const prefix = (
    <AppText variant={isLarge ? "title" : "body"} color="muted" aria-hidden>
      ₱
    </AppText>
  );
  return (
    <TextField
      inputMode="decimal"
      prefix={prefix}
      placeholder={isLarge ? "0" : undefined}
      selectTextOnFocus
      {...props}
      isLarge={isLarge}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      label={t(isVisible ? "actions.hidePassword" : "actions.showPassword")}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={toggle}
      {...props}
    />
  );
}
