import { type ReactElement, useState } from "react";

import { RefreshControl, type RefreshControlProps } from "react-native";

/** Returns a refresh control that spins until `onRefresh` settles, or nothing without `onRefresh`. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const startRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />;
}
