import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import type { DayMarker } from "@/domain/analytics/calendar-month";
import type { ColorName } from "@/styles/themes";

export const MARKER_SIZE = 13;

/** The markers differ in shape as well as colour. */
const MARKER_ICONS: Record<DayMarker, { name: IconName; color: ColorName }> = {
  due: { name: "time-outline", color: "accent" },
  overdue: { name: "alert-circle", color: "danger" },
  paid: { name: "checkmark-circle", color: "success" },
  waived: { name: "remove-circle-outline", color: "muted" },
  payday: { name: "wallet", color: "warning" },
};

export function DayMarkerIcon({ marker }: { marker: DayMarker }): ReactElement {
  return <Icon {...MARKER_ICONS[marker]} size={MARKER_SIZE} />;
}

export function DayMarkerLegend(): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <Row justify="center" gap="md" isWrapping aria-hidden style={styles.legend}>
      {(Object.keys(MARKER_ICONS) as DayMarker[]).map((marker) => (
        <Row key={marker} gap="xs">
          <DayMarkerIcon marker={marker} />
          <AppText variant="caption" color="muted">
            {t(`calendar.markers.${marker}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  legend: { paddingHorizontal: theme.spacing.sm },
}));
