import type { ReactElement } from "react";

import { useObligationItem } from "@/data/hooks/use-account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";

interface ItemLoaderProps {
  obligationId: string | undefined;
  children: (item: ObligationItem) => ReactElement;
}

export function ItemLoader({ obligationId, children }: ItemLoaderProps): ReactElement {
  const item = useObligationItem(obligationId);
  return item ? children(item) : <MissingRecordScreen />;
}
