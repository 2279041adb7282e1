import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Column, Row } from "@/components/ui/stack";
import type { Position } from "@/domain/counterparties/people";
import { HeroFigure } from "@/features/analytics/components/hero-figure";

/** The figures stack where half of the card would not fit the largest amount. */
const FIGURE_STYLE = { flexGrow: 1, flexBasis: 130 };

/** What is owed to the user and by the user, on a hero card. */
export function PositionFigures({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation("counterparties");
  return (
    <Row gap="md" align="flex-end" isWrapping>
      {(["receivableAmount", "owedAmount"] as const).map((field) => (
        <Column key={field} style={FIGURE_STYLE}>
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
