import { type ReactElement, memo, useState } from "react";

import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/form/field";
import { TextBox } from "@/components/form/text-box";
import { PillGroup } from "@/components/ui/pills";
import { PAYMENT_METHODS } from "@/domain/schemas/payment";
import type { PaymentFields, PaymentValues } from "@/features/payments/hooks/use-payment-form";
import { describeMethod } from "@/lib/describe-obligation";

const CUSTOM_OPTION = "custom";

interface MethodChoiceProps {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

const MethodChoice = memo(function MethodChoice({
  value,
  error,
  onChange,
}: MethodChoiceProps): ReactElement {
  const { t } = useTranslation("payments");
  const [isCustom, setIsCustom] = useState(
    value !== "" && !PAYMENT_METHODS.some((method) => method === value),
  );
  const selectedOption = isCustom ? CUSTOM_OPTION : value;
  const selectOption = (option: string): void => {
    if (option === selectedOption) return;
    setIsCustom(option === CUSTOM_OPTION);
    onChange(option === CUSTOM_OPTION ? "" : option);
  };
  const options = [
    ...PAYMENT_METHODS.map((method) => ({ value: method, label: describeMethod(method) })),
    { value: CUSTOM_OPTION, label: t("fields.otherMethod") },
  ];
  return (
    <Field label={t("fields.method")} error={error}>
      <PillGroup
        label={t("fields.method")}
        options={options}
        value={selectedOption}
        onChange={selectOption}
      />
      {isCustom && (
        <TextBox
          label={t("fields.customMethod")}
          placeholder={t("fields.customMethodPlaceholder")}
          value={value}
          onChangeText={onChange}
          isInvalid={error !== undefined}
        />
      )}
    </Field>
  );
});

/** One-tap methods and a text box for any other. */
export function MethodField({
  control,
}: {
  control: Control<PaymentFields, unknown, PaymentValues>;
}): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "method" });
  return <MethodChoice value={value} error={fieldState.error?.message} onChange={onChange} />;
}
