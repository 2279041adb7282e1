import { type ReactElement, type ReactNode, memo } from "react";

import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { closeSheet, showSheet } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import { formatTime, formatWeekdayDate } from "@/lib/format-date";
import { useServices } from "@/services/services-context";
import type { DateTimeInputProps } from "@/services/ui/date-time-input";

import { type BoundFieldProps, Field, InputBody } from "./field";

interface DateTimeOptions extends Pick<DateTimeInputProps, "mode" | "maximumDate"> {
  /** Shows a button that sets the value to the empty string. */
  isClearable?: boolean;
}

interface DateTimeBoxProps
  extends DateTimeOptions, Pick<DateTimeInputProps, "label" | "value" | "onChange"> {
  isInvalid?: boolean;
}

/** A carded date or time picker that is not bound to a form. */
export const DateTimeBox = memo(function DateTimeBox({
  isClearable,
  isInvalid,
  ...inputProps
}: DateTimeBoxProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { mode, label, value, onChange } = inputProps;
  const isDate = mode === "date";
  const displayText = value
    ? (isDate ? formatWeekdayDate : formatTime)(value)
    : t(isDate ? "fields.chooseDate" : "fields.chooseTime");
  const presentPicker = (picker: ReactElement): void =>
    showSheet({
      title: label,
      hasDraggableContent: true,
      content: (
        <Column gap="md">
          <Column align="center">{picker}</Column>
          <Button label={t("actions.done")} onPress={closeSheet} />
        </Column>
      ),
    });
  return (
    <Row>
      <Column isFlexible>
        <DateTimeInput {...inputProps} displayText={displayText} presentPicker={presentPicker}>
          <InputBody isInvalid={isInvalid}>
            <Icon name={isDate ? "calendar-outline" : "time-outline"} color="muted" size={18} />
            <AppText color={value ? "text" : "muted"}>{displayText}</AppText>
          </InputBody>
        </DateTimeInput>
      </Column>
      {isClearable && value !== "" && (
        <IconButton
          icon="close"
          label={t("actions.clear", { label })}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
});

/** A `YYYY-MM-DD` or `HH:mm` value; the empty string means unset. `children` are quick choices. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  children,
  ...boxProps
}: BoundFieldProps<Values, Output> & DateTimeOptions & { children?: ReactNode }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={boxProps.label} hint={hint} error={fieldState.error?.message}>
      <DateTimeBox {...boxProps} value={value} onChange={onChange} isInvalid={fieldState.invalid} />
      {children}
    </Field>
  );
}
