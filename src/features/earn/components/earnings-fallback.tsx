import type { ReactElement } from "react";

import { router } from "expo-router";

import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { useSyncStatus } from "@/data/hooks/use-account";
import { matchRefusal } from "@/domain/earnings/callables";

/** The loading, offline or error state of a screen whose `queries` have not all succeeded. */
export function EarningsFallback({
  queries,
}: {
  queries: readonly UseQueryResult[];
}): ReactElement {
  const { t } = useTranslation(["earn", "common"]);
  const isUnauthenticated = useSyncStatus() === "unauthenticated";
  const failedQueries = queries.filter(({ isError, isFetching }) => isError && !isFetching);
  if (failedQueries.length === 0) return <LoadingState />;

  const isOffline = failedQueries.some(({ error }) => matchRefusal(error, ["offline"]));
  const state = isOffline ? "offline" : isUnauthenticated ? "unauthenticated" : "failed";
  return (
    <EmptyState
      pose={isOffline ? "calm" : "overdue"}
      title={t(`states.${state}.title`)}
      message={t(`states.${state}.message`)}
      action={
        state === "unauthenticated"
          ? {
              label: t("states.unauthenticated.action"),
              onPress: () => router.navigate("/resume-sync"),
            }
          : {
              label: t("common:actions.retry"),
              onPress: () => failedQueries.forEach((query) => query.refetch()),
            }
      }
    />
  );
}
