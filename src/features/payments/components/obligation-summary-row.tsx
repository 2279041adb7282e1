import type { ReactElement } from "react";

import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/stack";
import type { RowContext } from "@/domain/payments/row-context";
import { describeBalance } from "@/features/payments/lib/describe-balance";

/** Names the debt or bill that a form writes to, with its present balance. */
export function ObligationSummaryRow({ context }: { context: RowContext }): ReactElement {
  const { obligation } = context;
  return (
    <Row gap="md">
      <IconTile name={getObligationIcon(obligation)} />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong">{obligation.name}</AppText>
        <AppText variant="caption" color="muted">
          {describeBalance(context)}
        </AppText>
      </Column>
    </Row>
  );
}
