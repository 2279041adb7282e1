import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useAccount } from "@/data/hooks/use-account";
import { loadReceiptUri } from "@/data/receipts/receipt-files";
import type { Receipt } from "@/domain/schemas/receipt";

const INITIAL_POLL_INTERVAL_MS = 1_000;
const MAXIMUM_POLL_INTERVAL_MS = 60_000;

/**
 * Loads the receipt's file. `data` is null until its uploader has sent the bytes; nothing announces
 * that or a restored connection, so the query polls with backoff for as long as it has no URI.
 */
export function useReceiptUri(receipt: Receipt): UseQueryResult<string | null> {
  const account = useAccount();
  return useQuery({
    queryKey: ["receiptUri", receipt.id],
    queryFn: () => loadReceiptUri(account, receipt),
    refetchInterval: ({ state: { data, dataUpdateCount, errorUpdateCount } }) =>
      !data &&
      Math.min(
        INITIAL_POLL_INTERVAL_MS * 2 ** (dataUpdateCount + errorUpdateCount),
        MAXIMUM_POLL_INTERVAL_MS,
      ),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    // The file may be pruned once no screen shows it.
    gcTime: 0,
  });
}
