import type { components } from '@/api/schema';

import { type ApiUser, createUser, type SeedUsers } from '../users';
import { createComment, createThread } from './threads';

type ReportInput = components['schemas']['ReportInput'];
type Target = Pick<ReportInput, 'targetType' | 'targetId'>;

export async function createReport(
  reporter: ApiUser,
  target: Target,
  reason: ReportInput['reason'] = 'spam',
  note?: string,
): Promise<void> {
  await reporter.api.POST('/reports', { body: { ...target, reason, note } });
}

async function seedAutoHiddenThread(users: SeedUsers, author: ApiUser): Promise<void> {
  const targetId = await createThread(
    author,
    'Guaranteed visa in 10 days',
    'No interview needed. Send $500 and a photo of your passport today. Only 5 places left!',
  );
  const thread = { targetType: 'thread', targetId } as const;
  await createReport(users.stanley, thread, 'spam', 'He asked my aunt to wire money last week.');
  await createReport(users.fabiola, thread, 'false_info');
  await createReport(users.guerline, thread, 'spam');
}

async function seedReportedComment(users: SeedUsers, author: ApiUser): Promise<void> {
  const threadId = await createThread(
    users.lovely,
    'Kijan pou renouvle yon paspò?',
    'Paspò m ap ekspire nan mwa me. Ki papye pou m pote?',
  );
  const targetId = await createComment(
    author,
    threadId,
    'Ou twò sòt pou fè l poukont ou. Peye m, m ap fè l pou ou.',
  );
  await createReport(
    users.lovely,
    { targetType: 'comment', targetId },
    'harassment',
    'Li pa sispann joure m.',
  );
}

/** Leaves three targets in the moderator queue, one of them hidden by its reports. */
export async function seedReports(users: SeedUsers): Promise<void> {
  const author = await createUser(users.member.apiUrl, {
    displayName: 'Visa Rapid Express',
    email: 'visa-rapid@kotenou.example',
  });
  await seedAutoHiddenThread(users, author);
  await seedReportedComment(users, author);
  const profile = { targetType: 'user', targetId: author.id } as const;
  await createReport(users.sabine, profile, 'other', 'Ce compte se fait passer pour un consulat.');
}
