import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { categoryPalettes } from '@/theme/brandColors';

import { createPatternSvg } from '../../../brand/pattern';
import { readBody } from '../apiClient';
import { sendFrameOnce } from '../chatSocket';
import { drawStorefront } from '../directory/pictures';
import { uploadFile } from '../uploads';
import type { ApiUser, SeedUsers } from '../users';
import {
  type ConversationDefinition,
  CONVERSATIONS,
  type MessageDefinition,
} from './conversations';
import { attachLinkPreview, backdateMessages } from './database';

interface ChatSeed {
  databaseName: string;
  users: SeedUsers;
  sentMessages: (MessageDefinition & { id: string })[];
}

async function createConversation(
  users: SeedUsers,
  { group, creator, invitees }: ConversationDefinition,
): Promise<string> {
  const { api } = users[creator];
  const userIds = invitees.map((key) => users[key].id);
  const conversation = await readBody(
    group
      ? api.POST('/conversations/group', { body: { ...group, userIds } })
      : api.POST('/conversations/direct', { body: { userId: users[invitees[0]].id } }),
  );
  return conversation.id;
}

function drawPreviewImage(seed: string): Promise<Buffer> {
  const palette = categoryPalettes.restaurant;
  const svg = createPatternSvg({ palette, columnCount: 6, rowCount: 3, seed });
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function uploadImage(user: ApiUser, image: Promise<Buffer>): Promise<string> {
  return (await uploadFile(user, 'chat_image', await image)).id;
}

function findMessageId({ sentMessages }: ChatSeed, key?: string): string | undefined {
  if (!key) return undefined;
  const message = sentMessages.find((candidate) => candidate.key === key);
  if (!message) throw new Error(`No earlier message has the key "${key}".`);
  return message.id;
}

async function seedMessage(
  seed: ChatSeed,
  conversationId: string,
  message: MessageDefinition,
): Promise<void> {
  const sender = seed.users[message.sender];
  const id = randomUUID();
  const mentions = message.mentions?.map((key) => seed.users[key].id);
  const uploads = message.images?.map((name, index) =>
    uploadImage(sender, drawStorefront(name, index)),
  );
  const { revision } = await sendFrameOnce(sender, 'ack', {
    type: 'message.send',
    id,
    conversationId,
    text: message.text,
    mentions,
    images: await Promise.all(uploads ?? []),
    replyToId: findMessageId(seed, message.replyTo),
    forwardedFromId: findMessageId(seed, message.forwardOf),
  });
  seed.sentMessages.push({ ...message, id });

  if (message.editedText) {
    await sendFrameOnce(sender, 'ack', {
      type: 'message.edit',
      id,
      requestId: randomUUID(),
      baseRevision: revision,
      text: message.editedText,
      mentions,
    });
  }
  if (message.isDeleted) {
    await sendFrameOnce(sender, 'ack', { type: 'message.delete', id, requestId: randomUUID() });
  }
  if (message.linkPreview) {
    const imageId = await uploadImage(sender, drawPreviewImage(message.linkPreview.url));
    await attachLinkPreview(seed.databaseName, id, message.linkPreview, imageId);
  }
}

async function seedConversation(seed: ChatSeed, definition: ConversationDefinition): Promise<void> {
  const { creator, invitees, messages, unreadCount = 0 } = definition;
  const conversationId = await createConversation(seed.users, definition);
  for (const message of messages) await seedMessage(seed, conversationId, message);

  const sequence = messages.length - unreadCount;
  await Promise.all(
    [creator, ...invitees].map((key) =>
      sendFrameOnce(seed.users[key], 'unread', { type: 'read', conversationId, sequence }),
    ),
  );
}

/** Creates direct and group conversations that show each kind of message. */
export async function seedChat(databaseName: string, users: SeedUsers): Promise<void> {
  const seed: ChatSeed = { databaseName, users, sentMessages: [] };
  for (const definition of CONVERSATIONS) await seedConversation(seed, definition);
  await backdateMessages(databaseName, seed.sentMessages);
}
