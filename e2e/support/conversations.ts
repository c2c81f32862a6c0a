import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { readBody } from '../../dev/seed/apiClient';
import { sendFrameOnce } from '../../dev/seed/chatSocket';
import type { ApiUser } from '../../dev/seed/users';

export const LONG_GROUP_NAME =
  'Association des infirmières et des infirmiers haïtiens du grand Montréal-Nord';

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

/** Keeps `user` online until the returned function is called. */
export async function connectUser({ apiUrl, accessToken }: ApiUser): Promise<() => void> {
  const socket = new WebSocket(`${apiUrl}/ws`, ['bearer', accessToken]);
  await once(socket, 'message');
  return () => socket.close();
}
