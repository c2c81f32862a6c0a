import type { FileStore } from '@/services/fileStore';

import { rebaseEdit, type OutboxEntry } from './outboxEntries';
import { setTableRow, type ChatStore } from './state';

/** The ordered list of unacknowledged entries. `OutboxSender` transmits them. */
export class Outbox {
  constructor(
    private readonly store: ChatStore,
    private readonly fileStore: FileStore,
  ) {}

  findEntry(entryId: string): OutboxEntry | undefined {
    return this.store.getState().outbox.find(({ id }) => id === entryId);
  }

  addEntry(entry: OutboxEntry): void {
    this.store.setState(({ outbox }) => ({ outbox: [...outbox, this.rebaseOnCache(entry)] }));
  }

  removeEntry(entry: OutboxEntry): void {
    this.store.setState(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== entry.id) }));
    for (const { fileName } of entry.images) {
      setTableRow(this.store, 'uploadProgress', fileName, undefined);
      this.fileStore.deleteFile(fileName);
    }
  }

  removeEntries(isMatch: (entry: OutboxEntry) => boolean): void {
    for (const entry of this.store.getState().outbox) {
      if (isMatch(entry)) this.removeEntry(entry);
    }
  }

  /** Queued edits of the message are rebased on `revision`, and its failed ones are superseded. */
  acknowledgeEntry({ id, message }: OutboxEntry, revision: number): void {
    const isSameMessage = (entry: OutboxEntry): boolean => entry.message.id === message.id;
    this.store.setState(({ outbox }) => ({
      outbox: outbox.map((entry) => (isSameMessage(entry) ? rebaseEdit(entry, revision) : entry)),
    }));
    this.removeEntries(
      (entry) => entry.id === id || (isSameMessage(entry) && entry.status === 'failed'),
    );
  }

  /** Removes each failed send that the server did commit, although no ack arrived. */
  removeDeliveredEntries(): void {
    this.removeEntries(
      (entry) =>
        entry.status === 'failed' &&
        entry.frame.type === 'message.send' &&
        this.findCachedRevision(entry) !== undefined,
    );
  }

  recordUpload(entryId: string, fileName: string, uploadId: string): void {
    this.updateEntry(entryId, (entry) => ({
      ...entry,
      images: entry.images.map((image) =>
        image.fileName === fileName ? { ...image, uploadId } : image,
      ),
    }));
  }

  clearUploads(entryId: string): void {
    this.updateEntry(entryId, (entry) => ({
      ...entry,
      images: entry.images.map((image) => ({ ...image, uploadId: undefined })),
    }));
  }

  failEntry(entryId: string, refusalMessage?: string): void {
    this.updateEntry(entryId, (entry) => ({ ...entry, status: 'failed', refusalMessage }));
  }

  retryEntry(entryId: string): void {
    this.updateEntry(entryId, (entry) => ({
      ...this.rebaseOnCache(entry),
      status: 'sending',
      refusalMessage: undefined,
    }));
  }

  /** An edit replaces the text that the user sees when submitting it, so it takes that revision. */
  private rebaseOnCache(entry: OutboxEntry): OutboxEntry {
    return rebaseEdit(entry, this.findCachedRevision(entry) ?? entry.message.revision);
  }

  private findCachedRevision({ message }: OutboxEntry): number | undefined {
    const history = this.store.getState().histories[message.conversationId];
    return history?.messages.find(({ id }) => id === message.id)?.revision;
  }

  private updateEntry(entryId: string, update: (entry: OutboxEntry) => OutboxEntry): void {
    this.store.setState(({ outbox }) => ({
      outbox: outbox.map((entry) => (entry.id === entryId ? update(entry) : entry)),
    }));
  }
}
