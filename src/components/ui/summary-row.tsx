import type { ReactElement } from "react";

import { AppText } from "./app-text";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Column, Row } from "./stack";

interface SummaryRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

/** Names the subject of a form or a card. */
export function SummaryRow({ icon, title, subtitle }: SummaryRowProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile name={icon} isOptional />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="footnote" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
