/** Holds the session's tokens, serialized as one string. */
export interface TokenStorage {
  readTokens: () => Promise<string | null>;
  writeTokens: (serializedTokens: string) => Promise<void>;
  clearTokens: () => Promise<void>;
}
