import type { ReactNode } from "react";

import type { LedgerTerms } from "@/domain/ledger/types";

export function TrueCostCard(_props: { terms: LedgerTerms & { principal?: number } }): ReactNode {
  return null;
}
