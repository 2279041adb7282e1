import { type ReactElement, memo } from "react";

import { ObligationRow } from "@/components/obligations/obligation-row";
import { useAccount, useToday } from "@/data/hooks/use-account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { showObligationActions } from "@/features/payments/lib/obligation-actions";

/** An obligation's row with its long-press actions. */
export const ActionableObligationRow = memo(function ActionableObligationRow({
  item,
}: {
  item: ObligationItem;
}): ReactElement {
  const account = useAccount();
  const today = useToday();
  return (
    <ObligationRow
      item={item}
      today={today}
      userId={account.userId}
      onLongPress={() => showObligationActions(account, item)}
    />
  );
});
