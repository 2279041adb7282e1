import type { ReactElement } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { ListRowProps } from "@/components/ui/list-row";
import { ValueLine } from "@/components/ui/value-line";
import type { Payment } from "@/domain/schemas/payment";
import { formatWeekdayDate } from "@/lib/format-date";

interface EntryCardProps extends Pick<ListRowProps, "value" | "subtitle"> {
  row: Payment;
}

/** A history row with its full date and its whole note. */
export function EntryCard({
  row: { paidOn, note },
  value = "",
  subtitle,
}: EntryCardProps): ReactElement {
  return (
    <View style={styles.container}>
      <Card>
        <ValueLine label={formatWeekdayDate(paidOn)} value={value} isTotal />
        {!!subtitle && (
          <AppText variant="footnote" color="muted">
            {subtitle}
          </AppText>
        )}
        {!!note && <AppText selectable>{note}</AppText>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ container: { paddingVertical: theme.spacing.sm } }));
