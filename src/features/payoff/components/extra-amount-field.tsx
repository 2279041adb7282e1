import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { Field } from "@/components/form/field";
import { TextBox } from "@/components/form/text-box";
import { AppText } from "@/components/ui/app-text";
import { Pill, PillRow } from "@/components/ui/pills";
import { type Centavos, formatAmount, formatAmountDigits } from "@/domain/money";
import { type AmountResult, parseAmount } from "@/domain/parse-amount";

const SUGGESTED_AMOUNTS = [0, 50_000, 100_000, 200_000];

/** Unlike other amounts, the extra may be blank or zero. */
function parseExtraAmount(text: string): AmountResult {
  return /^[\s0.,]*$/.test(text) ? { ok: true, centavos: 0 } : parseAmount(text);
}

/** Reports each valid amount as it is typed. */
export function ExtraAmountField({
  amount,
  onChange,
}: {
  amount: Centavos;
  onChange: (amount: Centavos) => void;
}): ReactElement {
  const { t } = useTranslation(["payoff", "common"]);
  const [text, setText] = useState(formatAmountDigits(amount));
  const result = parseExtraAmount(text);
  const changeText = (nextText: string): void => {
    setText(nextText);
    const nextResult = parseExtraAmount(nextText);
    if (nextResult.ok) onChange(nextResult.centavos);
  };
  return (
    <Field
      label={t("extra")}
      hint={t("extraHint")}
      error={result.ok ? undefined : t(`common:fields.amount.${result.code}`)}
    >
      <TextBox
        label={t("extra")}
        value={text}
        onChangeText={changeText}
        inputMode="decimal"
        selectTextOnFocus
        isInvalid={!result.ok}
        prefix={
          <AppText color="muted" aria-hidden>
            ₱
          </AppText>
        }
      />
      <PillRow>
        {SUGGESTED_AMOUNTS.map((suggestion) => (
          <Pill
            key={suggestion}
            label={formatAmount(suggestion)}
            isSelected={suggestion === amount}
            onPress={() => changeText(formatAmountDigits(suggestion))}
          />
        ))}
      </PillRow>
    </Field>
  );
}
