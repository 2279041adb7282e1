export interface AuthUser {
  userId: string;
  email: string;
  isEmailVerified: boolean;
}

export type AuthErrorCode =
  | "invalid_credentials"
  | "invalid_email"
  | "email_in_use"
  | "too_many_requests"
  | "session_expired"
  | "offline"
  | "unknown";

export class AuthError extends Error {
  constructor(
    readonly code: AuthErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Authentication failed with code "${code}"`, options);
  }
}

/** Email and password accounts. Every asynchronous method rejects with `AuthError`. */
export interface AuthGateway {
  getCurrentUser(): AuthUser | null;
  /** Calls `listener` once the persisted sign-in is resolved, and again whenever the user changes. */
  subscribeToUser(listener: (user: AuthUser | null) => void): () => void;
  signUp(email: string, password: string): Promise<AuthUser>;
  signIn(email: string, password: string): Promise<AuthUser>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Obtains a new ID token and returns its issue time, a reading of the server's clock in ms. */
  refreshToken(): Promise<number>;
  /** Re-reads the account and refreshes the token, so that a new verification reaches the server. */
  reloadUser(): Promise<AuthUser>;
  reauthenticate(password: string): Promise<void>;
  changePassword(newPassword: string): Promise<void>;
}
