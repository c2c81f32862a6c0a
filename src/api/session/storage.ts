import { userStorage } from '@/lib/userStorage';
import type { TokenStorage } from '@/services/tokenStorage';

import type { CurrentUser } from '../types';
import type { SessionTokens } from './store';

const USER_KEY = 'account';

let tokenStorage: TokenStorage | undefined;

export function setTokenStorage(storage: TokenStorage): void {
  tokenStorage = storage;
}

function getTokenStorage(): TokenStorage {
  if (!tokenStorage) throw new Error('session storage was used before setTokenStorage');
  return tokenStorage;
}

/** An unreadable entry counts as absent: the user signs in again instead of being locked out. */
async function parseEntry<Value>(entry: Promise<string | null>): Promise<Value | null> {
  try {
    const text = await entry;
    return text === null ? null : (JSON.parse(text) as Value);
  } catch {
    return null;
  }
}

export function readStoredTokens(): Promise<SessionTokens | null> {
  return parseEntry(getTokenStorage().readTokens('session-tokens'));
}

export function writeStoredTokens(tokens: SessionTokens): Promise<void> {
  return getTokenStorage().writeTokens('session-tokens', JSON.stringify(tokens));
}

export function clearStoredTokens(): Promise<void> {
  return getTokenStorage().clearTokens('session-tokens');
}

export async function readPendingRevocations(): Promise<string[]> {
  return (await parseEntry<string[]>(getTokenStorage().readTokens('pending-revocations'))) ?? [];
}

export function writePendingRevocations(refreshTokens: string[]): Promise<void> {
  return refreshTokens.length > 0
    ? getTokenStorage().writeTokens('pending-revocations', JSON.stringify(refreshTokens))
    : getTokenStorage().clearTokens('pending-revocations');
}

export function readStoredUser(): Promise<CurrentUser | null> {
  return parseEntry(userStorage.getItem(USER_KEY));
}

export function writeStoredUser(user: CurrentUser): Promise<void> {
  return userStorage.setItem(USER_KEY, JSON.stringify(user));
}
