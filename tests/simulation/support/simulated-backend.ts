import { CallableError } from "@/domain/callable-contract";
import { TimeoutError, withTimeout } from "@/lib/async/with-timeout";
import { AuthError, type AuthUser } from "@/services/auth-gateway";

import { type Transport, createMemoryDatabase } from "./memory-database";
import { SHARING_FUNCTIONS } from "./sharing-functions";
import { NetworkError } from "./simulated-network";
import type { World } from "./world";

const REQUEST_TIMEOUT_MS = 20_000;

export const USERS: AuthUser[] = ["maria", "jose"].map((userId) => ({
  userId,
  email: `${userId}@example.com`,
  isEmailVerified: true,
}));

/** Firebase Auth's persisted state on one device. */
export interface Credentials {
  user: AuthUser | null;
  issueTime: number;
  isExpired: boolean;
}

/** Returns the backend services of one process. */
export function createSimulatedBackend(
  { server, scheduler }: World,
  transport: Transport,
  credentials: Credentials,
) {
  const sendRequest = (handleRequest, OfflineError) =>
    withTimeout(transport.sendRequest(handleRequest), REQUEST_TIMEOUT_MS).catch((error) => {
      const isOffline = error instanceof NetworkError || error instanceof TimeoutError;
      throw isOffline ? new OfflineError("offline") : error;
    });

  async function refreshToken() {
    const issueTime = await sendRequest(() => scheduler.currentTime, AuthError);
    Object.assign(credentials, { issueTime, isExpired: false });
    return issueTime;
  }

  return {
    database: createMemoryDatabase(server, transport),
    callFunction({ name }, request) {
      const caller = credentials.user;
      return sendRequest(() => {
        if (!caller) throw new CallableError("unauthenticated");
        return SHARING_FUNCTIONS[name](server, caller, request);
      }, CallableError);
    },
    auth: {
      refreshToken,
      getCurrentUser: () => credentials.user,
      subscribeToUser(listener) {
        const timer = setTimeout(() => listener(credentials.user));
        return () => clearTimeout(timer);
      },
      async signIn(email) {
        await refreshToken();
        return (credentials.user = USERS.find((user) => user.email === email));
      },
      signOut: async () => void (credentials.user = null),
    },
  };
}
