import { summarizeMessage } from '@/features/chat/client/history';
import type { Message, MessagePage } from '@/features/chat/types';

import { buildMessage, CONVERSATION_ID } from '../builders/chat';

/** The server's messages in memory, with the protocol's sequences, revisions and pages. */
export class FakeMessageLog {
  historyVersion = 0;
  pageSize = 50;
  private readonly messagesById = new Map<string, Message>();

  findMessage(id: string): Message | undefined {
    const message = this.messagesById.get(id);
    const original = this.messagesById.get(message?.replyToId ?? '');
    return message && original ? { ...message, replyTo: summarizeMessage(original) } : message;
  }

  listMessages(conversationId = CONVERSATION_ID): Message[] {
    return [...this.messagesById.keys()]
      .map((id) => this.findMessage(id)!)
      .filter((message) => message.conversationId === conversationId);
  }

  /** Fills an empty log with the texts "Message 1" to "Message <messageCount>". */
  seedMessages(messageCount: number): void {
    for (let sequence = 1; sequence <= messageCount; sequence += 1) {
      const message = buildMessage({ sequence, revision: sequence, text: `Message ${sequence}` });
      this.messagesById.set(message.id, message);
    }
  }

  addMessage(fields: Partial<Message>): Message {
    const sequence = this.listMessages(fields.conversationId).length + 1;
    return this.writeMessage(buildMessage({ ...fields, sequence }));
  }

  writeMessage(message: Message): Message {
    const revision = this.getRevision(message.conversationId) + 1;
    this.messagesById.set(message.id, { ...message, revision });
    return this.findMessage(message.id)!;
  }

  getPage(conversationId: string, query: { after?: number; before?: number }): MessagePage {
    const { after, before = Infinity } = query;
    const { historyVersion, pageSize } = this;
    const messages = this.listMessages(conversationId);
    const throughRevision = this.getRevision(conversationId);
    const page = { historyVersion, throughRevision, peerReadSequence: 0, nextCursor: null };

    if (after === undefined) {
      const olderMessages = messages.filter(({ sequence }) => sequence < before);
      const items = olderMessages.slice(-pageSize);
      if (items.length === olderMessages.length) return { ...page, items };
      return { ...page, items, nextCursor: String(items[0]!.sequence) };
    }

    const changes = messages
      .filter(({ revision }) => revision > after)
      .sort((first, second) => first.revision - second.revision);
    const items = changes.slice(0, pageSize);
    if (items.length === changes.length) return { ...page, items };
    const { revision } = items.at(-1)!;
    return { ...page, items, throughRevision: revision, nextCursor: String(revision) };
  }

  private getRevision(conversationId: string): number {
    return Math.max(0, ...this.listMessages(conversationId).map(({ revision }) => revision));
  }
}
