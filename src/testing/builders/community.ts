import type { Schemas } from '@/api';

import { buildUserSummary } from './common';

const CREATED_AT = '2026-06-03T15:04:00Z';

export function buildUserCard(overrides: Partial<Schemas['UserCard']> = {}): Schemas['UserCard'] {
  return {
    ...buildUserSummary(),
    homeCity: 'Brooklyn',
    homeCountry: 'US',
    isFollowed: false,
    ...overrides,
  };
}

export function buildUserProfile(
  overrides: Partial<Schemas['UserProfile']> = {},
): Schemas['UserProfile'] {
  return {
    ...buildUserCard(),
    isFollower: false,
    followerCount: 7,
    followingCount: 3,
    lastActiveAt: null,
    listings: [],
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Schemas['Thread']> = {}): Schemas['Thread'] {
  return {
    id: 'thread-1',
    author: buildUserSummary(),
    title: 'Where can I find djon djon?',
    excerpt: 'My mother arrives on Saturday.',
    body: 'My mother arrives on Saturday.',
    status: 'visible',
    commentCount: 0,
    lastActivityAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Schemas['Comment']> = {}): Schemas['Comment'] {
  return {
    id: 'comment-1',
    threadId: 'thread-1',
    author: buildUserSummary(),
    text: 'Try Church Avenue.',
    status: 'visible',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
