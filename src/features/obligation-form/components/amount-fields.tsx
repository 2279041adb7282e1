import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AmountField, TextField } from "@/components/form/text-fields";
import { AppText } from "@/components/ui/app-text";
import { PillGroup } from "@/components/ui/pills";
import { TOKENS } from "@/styles/themes";

import { type FieldProps, bindInput, getWording } from "./field-props";

const AMOUNT_MODES = ["each", "total"] as const;
const RATE_PERIODS = ["month", "year"] as const;

const UNIT_STYLE = { paddingRight: TOKENS.spacing.sm };

function UnitSuffix({ unit }: { unit: string }): ReactElement {
  return (
    <AppText variant="captionStrong" color="muted" style={UNIT_STYLE}>
      {unit}
    </AppText>
  );
}

function getAmountMeaning({
  values: { type, amountMode },
  target,
}: FieldProps["model"]):
  "billAmount" | "installmentAmount" | "totalAmount" | "owedAmount" | "startBalance" {
  if (type === "recurring") return "billAmount";
  if (type === "installment" && amountMode === "each") return "installmentAmount";
  if (target?.rows.length) return "startBalance";
  return type === "installment" ? "totalAmount" : "owedAmount";
}

export function MainAmountField(props: FieldProps): ReactElement {
  const { t } = useTranslation("obligationForm");
  const { form, values } = props.model;
  const meaning = getAmountMeaning(props.model);
  return (
    <AmountField
      {...bindInput(props, "amount")}
      label={t(`labels.${meaning}`, getWording(values))}
      hint={meaning === "startBalance" ? t("hints.startBalance") : undefined}
      suffix={<UnitSuffix unit="PHP" />}
      isLarge
    >
      {values.type === "installment" && (
        <PillGroup
          label={t("labels.amountMode")}
          options={AMOUNT_MODES.map((value) => ({ value, label: t(`amountModes.${value}`) }))}
          value={values.amountMode}
          onChange={(mode) => form.setValue("amountMode", mode, { shouldDirty: true })}
        />
      )}
    </AmountField>
  );
}

export function InterestRateField(props: FieldProps): ReactElement {
  const { t } = useTranslation("obligationForm");
  const { form, values } = props.model;
  return (
    <TextField
      {...bindInput(props, "interestRate")}
      label={t("labels.interestRate")}
      inputMode="decimal"
      selectTextOnFocus
      suffix={<UnitSuffix unit="%" />}
    >
      <PillGroup
        label={t("labels.ratePeriod")}
        options={RATE_PERIODS.map((value) => ({ value, label: t(`ratePeriods.${value}`) }))}
        value={values.ratePeriod}
        onChange={(period) => form.setValue("ratePeriod", period, { shouldDirty: true })}
      />
    </TextField>
  );
}
