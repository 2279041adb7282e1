import { useShallow } from "zustand/react/shallow";

import { useAccountState } from "@/data/hooks/use-account";
import type { AccountView } from "@/domain/analytics/account-view";

/** Returns the input of the screen models. Its identity changes only when one of its fields does. */
export function useAccountView(): AccountView {
  return useAccountState(
    useShallow(({ userId, today, items, budgetEntries }) => ({
      userId,
      today,
      items,
      budgetEntries,
    })),
  );
}
