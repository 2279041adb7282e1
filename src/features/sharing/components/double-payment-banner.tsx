import type { ReactNode } from "react";

import type { ObligationItem } from "@/domain/ledger/summary";

export function DoublePaymentBanner(_props: { item: ObligationItem }): ReactNode {
  return null;
}
