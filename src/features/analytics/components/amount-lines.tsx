import type { ReactElement } from "react";

import { Divider } from "@/components/ui/card";
import { ValueLine } from "@/components/ui/value-line";
import { type Centavos, formatAmount } from "@/domain/money";

interface AmountLineProps {
  label: string;
  /** Negative for a term that is subtracted. */
  amount: Centavos;
  testID?: string;
}

/** One term of a sum. */
export function TermLine({ amount, ...props }: AmountLineProps): ReactElement {
  return <ValueLine {...props} value={formatAmount(amount)} />;
}

/** The sum of the lines above it. */
export function ResultLine({ amount, ...props }: AmountLineProps): ReactElement {
  return (
    <>
      <Divider />
      <ValueLine
        {...props}
        isTotal
        value={formatAmount(amount)}
        valueColor={amount < 0 ? "danger" : undefined}
      />
    </>
  );
}
