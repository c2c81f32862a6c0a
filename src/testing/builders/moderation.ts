import type { Schemas } from '@/api';

import { buildUserSummary } from './common';
import { buildListing } from './listings';

const CREATED_AT = '2026-06-03T15:00:00Z';

export function buildSnapshot(
  overrides: Partial<Schemas['ContentSnapshot']> = {},
): Schemas['ContentSnapshot'] {
  return {
    title: null,
    text: 'Send $500 today.',
    stars: null,
    parentTitle: null,
    imageIds: [],
    messages: [],
    ...overrides,
  };
}

export function buildReporter(overrides: Partial<Schemas['Reporter']> = {}): Schemas['Reporter'] {
  return {
    ...buildUserSummary({ id: 'reporter-1', displayName: 'Rose Saint-Fleur' }),
    accountCreatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildQueuedReport(
  overrides: Partial<Schemas['QueuedReport']> = {},
): Schemas['QueuedReport'] {
  return {
    id: 'report-1',
    reporter: buildReporter(),
    reason: 'spam',
    note: null,
    snapshot: buildSnapshot(),
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReportGroup(
  overrides: Partial<Schemas['ReportGroup']> = {},
): Schemas['ReportGroup'] {
  return {
    id: 'group-1',
    targetType: 'comment',
    targetId: 'comment-1',
    author: buildUserSummary({ id: 'author-1', displayName: 'Visa Rapid' }),
    canSuspendAuthor: true,
    autoHidden: false,
    reportCount: 1,
    reports: [buildQueuedReport()],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPendingVerification(
  overrides: Partial<Schemas['PendingVerification']> = {},
): Schemas['PendingVerification'] {
  return {
    id: 'request-1',
    listingId: 1,
    listing: buildListing({ id: 1 }),
    status: 'pending',
    note: null,
    rejectionReason: null,
    docUrl: '/uploads/proof-1/full',
    docContentType: 'image/jpeg',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
