/** The current session's tokens, and the refresh tokens that the server has yet to revoke. */
export type TokenKey = 'session-tokens' | 'pending-revocations';

/** Holds secrets, serialized as one string for each key. */
export interface TokenStorage {
  readTokens: (key: TokenKey) => Promise<string | null>;
  writeTokens: (key: TokenKey, serializedTokens: string) => Promise<void>;
  clearTokens: (key: TokenKey) => Promise<void>;
}
