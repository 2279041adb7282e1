import type { ReactNode } from "react";

import type { ObligationItem } from "@/domain/ledger/summary";

export function SharingSection(_props: { item: ObligationItem }): ReactNode {
  return null;
}
