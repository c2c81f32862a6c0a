import type { Message } from '../types';
import type { ChatDependencies } from './dependencies';
import type { Outbox } from './Outbox';
import {
  createDeleteEntry,
  createEditEntry,
  createForwardEntry,
  createSendEntry,
  type MessageContent,
  type MessageOrigin,
  type NewMessage,
  type OutboxImage,
} from './outboxEntries';

interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

/** Turns the user's actions into outbox entries. None of them needs a connection. */
export class MessageCommands {
  constructor(
    private readonly outbox: Outbox,
    private readonly dependencies: Pick<ChatDependencies, 'fileStore' | 'generateId'>,
  ) {}

  /** Resolves once the message is queued. Rejects when an image cannot be saved. */
  async sendMessage(input: NewMessage<PickedImage>): Promise<void> {
    const { fileStore, generateId } = this.dependencies;
    const images: OutboxImage[] = [];
    try {
      for (const { uri, width, height } of input.images ?? []) {
        images.push({ fileName: await fileStore.saveFile(uri), width, height });
      }
    } catch (error) {
      images.forEach(({ fileName }) => fileStore.deleteFile(fileName));
      throw error;
    }
    this.outbox.addEntry(createSendEntry(generateId(), { ...input, images }));
  }

  forwardMessage(source: Message, origin: MessageOrigin): void {
    this.outbox.addEntry(createForwardEntry(this.dependencies.generateId(), source, origin));
  }

  editMessage(message: Message, content: MessageContent): void {
    this.outbox.addEntry(createEditEntry(this.dependencies.generateId(), message, content));
  }

  /** An unacknowledged message is also deleted on the server, which may have committed it. */
  deleteMessage(message: Message): void {
    this.outbox.removeEntries((entry) => entry.message.id === message.id);
    this.outbox.addEntry(createDeleteEntry(this.dependencies.generateId(), message));
  }
}
