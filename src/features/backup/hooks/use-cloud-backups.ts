import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useAccount, useSyncStatus } from "@/data/hooks/use-account";
import type { CloudBackup } from "@/domain/backup/cloud-backup";

export interface CloudBackupList extends Pick<UseQueryResult<CloudBackup[]>, "refetch"> {
  /** Newest first; undefined until the first successful load. */
  backups: readonly CloudBackup[] | undefined;
  isLoading: boolean;
}

/** Loads the list when the screen opens, and again when the connection returns. */
export function useCloudBackups(): CloudBackupList {
  const { services, userId } = useAccount();
  const { data, isLoading, refetch } = useQuery({
    queryKey: ["cloudBackups"],
    queryFn: () => services.listCloudBackups(userId),
    enabled: useSyncStatus() !== "offline",
  });
  return { backups: data, isLoading, refetch };
}
