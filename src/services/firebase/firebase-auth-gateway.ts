import {
  type Auth,
  EmailAuthProvider,
  type User,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";

import { TimeoutError, withTimeout } from "@/lib/async/with-timeout";
import {
  AuthError,
  type AuthErrorCode,
  type AuthGateway,
  type AuthUser,
} from "@/services/auth-gateway";

const REQUEST_TIMEOUT_MS = 20_000;

const ERROR_CODES: Record<string, AuthErrorCode> = {
  "auth/invalid-credential": "invalid_credentials",
  "auth/wrong-password": "invalid_credentials",
  "auth/user-not-found": "invalid_credentials",
  "auth/user-disabled": "invalid_credentials",
  "auth/invalid-email": "invalid_email",
  "auth/email-already-in-use": "email_in_use",
  "auth/too-many-requests": "too_many_requests",
  "auth/user-token-expired": "session_expired",
  "auth/invalid-user-token": "session_expired",
  "auth/invalid-refresh-token": "session_expired",
  "auth/requires-recent-login": "session_expired",
  "auth/network-request-failed": "offline",
};

async function sendRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (cause) {
    const code =
      cause instanceof TimeoutError ? "offline" : ERROR_CODES[(cause as { code: string }).code];
    throw new AuthError(code ?? "unknown", { cause });
  }
}

function toAuthUser(user: User): AuthUser {
  return { userId: user.uid, email: user.email ?? "", isEmailVerified: user.emailVerified };
}

export function createFirebaseAuthGateway(auth: Auth): AuthGateway {
  const requireUser = async (): Promise<User> => {
    await sendRequest(auth.authStateReady());
    if (!auth.currentUser) throw new AuthError("session_expired");
    return auth.currentUser;
  };

  return {
    getCurrentUser: () => auth.currentUser && toAuthUser(auth.currentUser),
    subscribeToUser: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && toAuthUser(user))),
    async signUp(email, password) {
      return toAuthUser(
        (await sendRequest(createUserWithEmailAndPassword(auth, email, password))).user,
      );
    },
    async signIn(email, password) {
      return toAuthUser(
        (await sendRequest(signInWithEmailAndPassword(auth, email, password))).user,
      );
    },
    signOut: () => sendRequest(signOut(auth)),
    async sendPasswordReset(email) {
      await sendRequest(sendPasswordResetEmail(auth, email)).catch((error: AuthError) => {
        // The result must not reveal whether `email` has an account.
        if (error.code !== "invalid_credentials") throw error;
      });
    },
    sendVerificationEmail: async () => sendRequest(sendEmailVerification(await requireUser())),
    async refreshToken() {
      const token = await sendRequest((await requireUser()).getIdTokenResult(true));
      return Number(token.claims.iat) * 1000;
    },
    async reloadUser() {
      const user = await requireUser();
      await sendRequest(user.reload());
      await sendRequest(user.getIdToken(true));
      return toAuthUser(user);
    },
    async reauthenticate(password) {
      const user = await requireUser();
      await sendRequest(
        reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? "", password),
        ),
      );
    },
    changePassword: async (newPassword) =>
      sendRequest(updatePassword(await requireUser(), newPassword)),
  };
}
