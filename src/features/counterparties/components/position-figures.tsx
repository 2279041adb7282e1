import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { Column, Row } from "@/components/ui/stack";
import type { Position } from "@/domain/counterparties/people";
import { HeroFigure } from "@/features/analytics/components/hero-figure";

/** What is owed to the user and by the user, on a hero card. */
export function PositionFigures({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation("counterparties");
  return (
    <Row gap="md" align="flex-end" isWrapping>
      {(["receivableAmount", "owedAmount"] as const).map((field) => (
        <Column key={field} style={styles.figure}>
          <HeroFigure
            label={t(`position.${field}`)}
            amount={position[field]}
            variant="figure"
            testID={`position-${field}`}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  // The figures stack where half of the card would not fit the largest amount.
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * runtime.fontScale },
}));
