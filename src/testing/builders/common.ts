import type { AuthSession, CurrentUser, Schemas } from '@/api';

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'mirlande@example.com',
    emailConfirmed: true,
    hasPassword: true,
    displayName: 'Mirlande Joseph',
    photoUrl: null,
    isOwner: false,
    homeLocalityId: null,
    homeCity: null,
    homeCountry: null,
    language: 'en',
    chatVisible: false,
    inviteGateOn: false,
    inviteCode: null,
    soundOn: true,
    role: 'member',
    status: 'active',
    hidden: false,
    lastSeenVersion: '1.0.0',
    tutorialsSeen: ['messages'],
    profileUpdateDone: true,
    createdAt: '2026-06-03T15:04:00Z',
    ...overrides,
  };
}

export function buildAuthSession(overrides: Partial<AuthSession> = {}): AuthSession {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: buildCurrentUser(),
    restored: false,
    ...overrides,
  };
}

export function buildUserSummary(
  overrides: Partial<Schemas['UserSummary']> = {},
): Schemas['UserSummary'] {
  return {
    id: '00000000-0000-4000-8000-000000000002',
    displayName: 'Wilner Pierre',
    photoUrl: null,
    isOwner: false,
    isDeleted: false,
    ...overrides,
  };
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null } {
  return { items, nextCursor };
}
