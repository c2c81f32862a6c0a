import { randomUUID } from 'expo-crypto';

import { clearDraft, getDraft, saveDraft } from '@/lib/drafts';

interface Attempt {
  id: string;
  serializedContent: string;
}

/**
 * Sends `content` with an id that stays the same, across a restart too, until the request
 * succeeds or the content changes. The server stores one post per id.
 */
export async function postOnce<Content extends object, Result>(
  key: string,
  content: Content,
  sendBody: (body: Content & { id: string }) => Promise<Result>,
): Promise<Result> {
  const attemptKey = `attempt:${key}`;
  const serializedContent = JSON.stringify(content);
  const lastAttempt = getDraft<Attempt>(attemptKey);
  const id = lastAttempt?.serializedContent === serializedContent ? lastAttempt.id : randomUUID();
  saveDraft(attemptKey, { id, serializedContent });

  const result = await sendBody({ ...content, id });
  clearDraft(attemptKey);
  return result;
}
