import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { LoadingState, UnavailableScreen } from "@/components/layout/screen-states";
import { useAccountState, useObligationItem, useSyncStatus } from "@/data/hooks/use-account";
import type { ObligationItem } from "@/domain/ledger/summary";

interface ItemLoaderProps {
  obligationId: string | undefined;
  children: (item: ObligationItem) => ReactElement;
}

/** A link can arrive before the first download does, when absence does not yet mean deletion. */
function MissingItemScreen(): ReactElement {
  const { t } = useTranslation();
  const hasCompletedPull = useAccountState((state) => state.hasCompletedPull);
  const isSyncing = useSyncStatus() === "syncing";
  if (hasCompletedPull || !isSyncing) return <UnavailableScreen />;
  return (
    <Screen title={t("loading")}>
      <LoadingState />
    </Screen>
  );
}

export function ItemLoader({ obligationId, children }: ItemLoaderProps): ReactElement {
  const item = useObligationItem(obligationId);
  return item ? children(item) : <MissingItemScreen />;
}
