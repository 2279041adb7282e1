import { type ReactElement, useCallback } from "react";

import { type FieldValues, useController } from "react-hook-form";

import type { IconName } from "@/components/ui/icon";
import { PillGroup, type PillOption } from "@/components/ui/pills";
import { SwitchRow } from "@/components/ui/switch-row";

import { type BoundFieldProps, Field } from "./field";

interface ChoiceFieldProps<Values extends FieldValues, Output, Value> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly PillOption<Value>[];
  /** Called after the form's value has changed. */
  onSelect?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  label,
  hint,
  options,
  onSelect,
}: ChoiceFieldProps<Values, Output, Value>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const selectValue = useCallback(
    (selectedValue: Value): void => {
      onChange(selectedValue);
      onSelect?.(selectedValue);
    },
    [onChange, onSelect],
  );
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PillGroup<Value> label={label} options={options} value={value} onChange={selectValue} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
}: BoundFieldProps<Values, Output> & { icon?: IconName }): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow icon={icon} title={label} subtitle={hint} value={value} onChange={onChange} />;
}
