import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { LoadingState, UnavailableScreen } from "@/components/layout/screen-states";
import { useIsAccountComplete, useIsDownloading } from "@/data/hooks/use-account";

/** A link can arrive before the account has downloaded, when absence does not yet mean deletion. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const isAccountComplete = useIsAccountComplete();
  if (!useIsDownloading())
    return <UnavailableScreen reason={isAccountComplete ? "unavailable" : "notDownloaded"} />;
  return (
    <Screen title={t("loading")}>
      <LoadingState />
    </Screen>
  );
}
