import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { PillGroup, type PillGroupProps } from "@/components/ui/pills";
import { YEAR_RULES, type YearRule } from "@/domain/csv/parse-date";

interface YearRuleQuestionProps extends Pick<PillGroupProps<YearRule>, "value" | "onChange"> {
  yearlessDate: string;
}

/** Shows how dates without a year were resolved. The choice applies to the whole file. */
export function YearRuleQuestion({ yearlessDate, ...props }: YearRuleQuestionProps): ReactElement {
  const { t } = useTranslation("importExport");
  const question = t("yearRule.question", { value: yearlessDate });
  const options = YEAR_RULES.map((value) => ({ value, label: t(`yearRule.${value}`) }));
  return (
    <Card>
      <AppText variant="bodyStrong">{question}</AppText>
      <PillGroup label={question} options={options} {...props} />
    </Card>
  );
}
