import type { ComponentProps, ReactElement } from "react";

import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { useIsDownloading } from "@/data/hooks/use-account";

/** Shows a spinner instead while the account's first download may still bring records. */
export function AccountEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return useIsDownloading() ? <LoadingState /> : <EmptyState {...props} />;
}
