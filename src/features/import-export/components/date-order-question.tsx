import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { PillGroup, type PillGroupProps, type PillOption } from "@/components/ui/pills";
import { useToday } from "@/data/hooks/use-account";
import { DATE_ORDERS, type DateOrder, type YearRule, parseDate } from "@/domain/csv/parse-date";
import { formatDate } from "@/lib/format-date";

interface DateOrderQuestionProps extends Pick<PillGroupProps<DateOrder>, "value" | "onChange"> {
  ambiguousDate: string;
  yearRule: YearRule;
}

/** Offers both readings of one date from the file. The answer applies to the whole file. */
export function DateOrderQuestion({
  ambiguousDate,
  yearRule,
  ...props
}: DateOrderQuestionProps): ReactElement {
  const { t } = useTranslation("importExport");
  const today = useToday();
  const question = t("dateOrder.question", { value: ambiguousDate });
  const options = DATE_ORDERS.flatMap((value): PillOption<DateOrder>[] => {
    const result = parseDate(ambiguousDate, { today, dateOrder: value, yearRule });
    return result.ok
      ? [{ value, label: t(`dateOrder.${value}`, { date: formatDate(result.date) }) }]
      : [];
  });
  return (
    <Card>
      <AppText variant="bodyStrong">{question}</AppText>
      <PillGroup label={question} options={options} {...props} />
    </Card>
  );
}
