import type { ReactElement } from "react";

import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { SummaryRow } from "@/components/ui/summary-row";
import type { RowContext } from "@/domain/payments/row-context";
import { describeBalance } from "@/features/payments/lib/describe-balance";

/** Names the debt or bill that a form writes to, with its present balance. */
export function ObligationSummaryRow({ context }: { context: RowContext }): ReactElement {
  const { obligation } = context;
  return (
    <SummaryRow
      icon={getObligationIcon(obligation)}
      title={obligation.name}
      subtitle={describeBalance(context)}
    />
  );
}
