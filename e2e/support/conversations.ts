import { randomUUID } from 'node:crypto';

import { readBody } from '../../dev/seed/apiClient';
import { sendFrameOnce } from '../../dev/seed/chatSocket';
import type { ApiUser } from '../../dev/seed/users';

export async function createDirectChat(creator: ApiUser, peer: ApiUser): Promise<string> {
  const body = { userId: peer.id };
  return (await readBody(creator.api.POST('/conversations/direct', { body }))).id;
}

export async function createGroup(
  creator: ApiUser,
  name: string,
  invitees: ApiUser[],
): Promise<string> {
  const body = { name, topic: 'interest' as const, userIds: invitees.map(({ id }) => id) };
  return (await readBody(creator.api.POST('/conversations/group', { body }))).id;
}

/** Sends a message through the API, and resolves to its id. */
export async function postMessage(
  sender: ApiUser,
  conversationId: string,
  text: string,
  replyToId?: string,
): Promise<string> {
  const id = randomUUID();
  await sendFrameOnce(sender, 'ack', { type: 'message.send', id, conversationId, text, replyToId });
  return id;
}
