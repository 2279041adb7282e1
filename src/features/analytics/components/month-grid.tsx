import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { useToday } from "@/data/hooks/use-account";
import { type CalendarDay, listDayMarkers } from "@/domain/analytics/calendar-month";
import { type CalendarDate, getDayOfMonth, getWeekday } from "@/domain/calendar-date";
import { formatWeekdayDate, getDateNames } from "@/lib/format-date";

import { DayMarkerIcon, DayMarkerLegend, MARKER_SIZE } from "./day-marker";

const WEEK_LENGTH = 7;
/** Seven columns leave no room for larger text. */
const MAXIMUM_FONT_SCALE = 1.3;

interface MonthGridProps {
  days: readonly CalendarDay[];
  selectedDate: CalendarDate | undefined;
  /** Receives undefined when the selected day is tapped again. */
  onSelect: (date: CalendarDate | undefined) => void;
}

function DayCell({
  day,
  selectedDate,
  onSelect,
}: Omit<MonthGridProps, "days"> & { day: CalendarDay }): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const today = useToday();
  const markers = listDayMarkers(day, today);
  const isToday = day.date === today;
  const isSelected = day.date === selectedDate;
  const labelParts = [
    formatWeekdayDate(day.date, today, "weekdays"),
    isToday && t("common:dates.today"),
    ...markers.map((marker) => t(`calendar.markers.${marker}`)),
    isSelected && t("calendar.selected"),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      haptic="selection"
      onPress={() => onSelect(isSelected ? undefined : day.date)}
      style={styles.day(isToday, isSelected)}
    >
      <AppText
        variant={isToday || markers.length > 0 ? "bodyStrong" : "body"}
        color={isToday ? "accent" : markers.length > 0 ? "text" : "muted"}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      >
        {getDayOfMonth(day.date)}
      </AppText>
      <Row gap="none" style={styles.markers}>
        {markers.map((marker) => (
          <DayMarkerIcon key={marker} marker={marker} />
        ))}
      </Row>
    </Touchable>
  );
}

/** The days of one month in weeks from Sunday, each with its markers. */
export function MonthGrid({ days, ...cellProps }: MonthGridProps): ReactElement {
  const weekdayNames = getDateNames("shortWeekdays");
  const leadingCount = getWeekday(days[0]!.date);
  const weekCount = Math.ceil((leadingCount + days.length) / WEEK_LENGTH);
  return (
    <View style={styles.grid}>
      <Row gap="none" aria-hidden>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </Row>
      <View>
        {Array.from({ length: weekCount }, (_, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {weekdayNames.map((name, weekday) => {
              const day = days[weekIndex * WEEK_LENGTH + weekday - leadingCount];
              return (
                <View key={name} style={styles.cell}>
                  {day && <DayCell day={day} {...cellProps} />}
                </View>
              );
            })}
          </Row>
        ))}
      </View>
      <DayMarkerLegend />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => {
  // On a narrow screen the grid gives up its padding and then the gutters to keep its touch targets.
  const sideWidth = (runtime.screen.width - WEEK_LENGTH * theme.size.touchTarget) / 2 - 1;
  const spareWidth = Math.max(0, sideWidth) - theme.spacing.gutter;
  return {
    grid: {
      gap: theme.spacing.sm,
      marginHorizontal: Math.min(0, spareWidth),
      paddingHorizontal: Math.max(0, Math.min(theme.spacing.sm, spareWidth)),
      paddingVertical: theme.spacing.md,
      borderRadius: theme.radius.card,
      borderWidth: 1,
      borderColor: theme.colors.border,
      backgroundColor: theme.colors.card,
    },
    cell: { flex: 1 },
    day: (isToday: boolean, isSelected: boolean) => ({
      alignItems: "center",
      justifyContent: "center",
      minHeight: theme.size.touchTarget,
      borderRadius: theme.radius.tile,
      borderWidth: 1.5,
      borderColor: isSelected ? theme.colors.accent : "transparent",
      backgroundColor: isToday ? theme.colors.accentSoft : "transparent",
    }),
    markers: { minHeight: MARKER_SIZE + 2 },
  };
});
