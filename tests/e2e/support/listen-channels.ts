import { TEST_ENDPOINTS } from "../../../scripts/lib/endpoints";

const CHANNEL_URL = `http://${TEST_ENDPOINTS.host}:${TEST_ENDPOINTS.ports.firestore}/google.firestore.v1.Firestore/Listen/channel`;

/**
 * Ends the Firestore channels of `context` when it closes, as the SDK would on an orderly exit. The
 * emulator otherwise keeps queueing every change for them, and slows down as the suite runs.
 */
export function terminateChannelsOnClose(context) {
  const sessionIds = new Set();
  context.on("request", (request) => {
    const sessionId =
      request.url().startsWith(CHANNEL_URL) && new URL(request.url()).searchParams.get("SID");
    if (sessionId) sessionIds.add(sessionId);
  });
  context.on("close", () =>
    Promise.allSettled(
      Array.from(sessionIds, (SID) =>
        fetch(`${CHANNEL_URL}?${new URLSearchParams({ VER: 8, RID: 1, SID, TYPE: "terminate" })}`),
      ),
    ),
  );
}
