import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import { shiftMonth } from "@/domain/analytics/months";
import { type CalendarMonth, getMonth } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import { formatMonth } from "@/lib/format-date";

interface MonthControlProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

export function MonthSelector({
  month,
  onChange,
  firstMonth = getMonth(LIMITS.firstDate),
  lastMonth = getMonth(LIMITS.lastDate),
}: MonthControlProps & { firstMonth?: CalendarMonth; lastMonth?: CalendarMonth }): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <Row justify="space-between" style={styles.selector}>
      <IconButton
        icon="arrow-back"
        label={t("months.previous")}
        disabled={month <= firstMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <AppText variant="bodyStrong" align="center" aria-live="polite" testID="selected-month">
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="arrow-forward"
        label={t("months.next")}
        disabled={month >= lastMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}

/** A header action that returns to the current month. It is hidden while that month is shown. */
export function CurrentMonthButton({ month, onChange }: MonthControlProps): ReactElement | null {
  const { t } = useTranslation("analytics");
  const currentMonth = getMonth(useToday());
  if (month === currentMonth) return null;
  return (
    <IconButton
      icon="today-outline"
      label={t("months.current")}
      onPress={() => onChange(currentMonth)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  selector: {
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
