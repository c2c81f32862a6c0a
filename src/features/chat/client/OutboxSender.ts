import { calculateBackoffMs, type BackoffPolicy } from '@/lib/backoff';

import { FrameError, type AckTracker } from './AckTracker';
import { isRefusal, type ChatDependencies, type Refusal } from './dependencies';
import type { Outbox } from './Outbox';
import type { OutboxEntry, OutboxFrame, OutboxImage } from './outboxEntries';
import { setTableRow, type ChatStore } from './state';
import { waitForDelay } from './waitForDelay';

export const MAX_ATTEMPT_COUNT = 5;

const RETRY_BACKOFF: BackoffPolicy = { initialDelayMs: 1_000, maxDelayMs: 15_000 };

interface Delivery {
  entryId: string;
  controller: AbortController;
}

/**
 * Transmits the outbox, one entry per conversation at a time, so that retries keep the order.
 * Only attempts on a live connection count: offline, an entry waits without limit.
 */
export class OutboxSender {
  /** The delivery in progress, by conversation id. */
  private readonly deliveries = new Map<string, Delivery>();

  constructor(
    private readonly store: ChatStore,
    private readonly outbox: Outbox,
    private readonly ackTracker: AckTracker,
    private readonly dependencies: Pick<ChatDependencies, 'http' | 'fileStore'>,
  ) {}

  stop(): void {
    this.deliveries.forEach(({ controller }) => controller.abort());
  }

  /** Aborts the deliveries of removed entries, and starts one in each idle conversation. */
  updateDeliveries(): void {
    for (const { entryId, controller } of this.deliveries.values()) {
      if (!this.outbox.findEntry(entryId)) controller.abort();
    }

    const { isConnected, outbox } = this.store.getState();
    if (!isConnected) return;
    for (const { id: entryId, status, message } of outbox) {
      if (status === 'failed' || this.deliveries.has(message.conversationId)) continue;
      const controller = new AbortController();
      this.deliveries.set(message.conversationId, { entryId, controller });
      void this.deliverEntry(entryId, controller.signal).finally(() => {
        this.deliveries.delete(message.conversationId);
        this.updateDeliveries();
      });
    }
  }

  private async deliverEntry(entryId: string, signal: AbortSignal): Promise<void> {
    for (let attemptCount = 1; this.store.getState().isConnected; attemptCount += 1) {
      const entry = this.outbox.findEntry(entryId);
      if (!entry) return;

      try {
        const frame = await this.prepareFrame(entry, signal);
        if (signal.aborted || !this.store.getState().isConnected) return;
        const { revision } = await this.ackTracker.sendRequest(frame);
        return this.outbox.acknowledgeEntry(entry, revision);
      } catch (error) {
        if (signal.aborted || !this.store.getState().isConnected) return;
        if (isRefusal(error)) return this.handleRefusal(entry, error);
        if (attemptCount === MAX_ATTEMPT_COUNT) return this.outbox.failEntry(entryId);

        const retryAfterMs = error instanceof FrameError ? error.retryAfterMs : 0;
        const backoffMs = calculateBackoffMs(attemptCount, RETRY_BACKOFF);
        await waitForDelay(Math.max(retryAfterMs, backoffMs), signal);
      }
    }
  }

  private handleRefusal(entry: OutboxEntry, { code, userMessage }: Refusal): void {
    const hasEarlierUploads = entry.images.some((image) => image.uploadId);
    if (code === 'upload_not_found' && hasEarlierUploads) {
      // Unattached uploads expire. The entry stays queued and uploads its images again.
      this.outbox.clearUploads(entry.id);
    } else if (code === 'not_found' && entry.frame.type === 'message.delete') {
      this.outbox.removeEntry(entry);
    } else {
      this.outbox.failEntry(entry.id, userMessage);
    }
  }

  private async prepareFrame(entry: OutboxEntry, signal: AbortSignal): Promise<OutboxFrame> {
    const { frame, previewUrl } = entry;
    if (frame.type === 'message.delete') return frame;

    // Without a preview, the message is sent with a plain link.
    const linkPreviewToken = previewUrl
      ? await this.dependencies.http.fetchLinkPreviewToken(previewUrl).catch(() => null)
      : undefined;
    if (frame.type === 'message.edit') return { ...frame, linkPreviewToken };

    const images: string[] = [];
    for (const image of entry.images) {
      images.push(image.uploadId ?? (await this.uploadImage(entry.id, image, signal)));
    }
    return { ...frame, images, linkPreviewToken };
  }

  private async uploadImage(
    entryId: string,
    { fileName }: OutboxImage,
    signal: AbortSignal,
  ): Promise<string> {
    const { http, fileStore } = this.dependencies;
    const uploadId = await http.uploadImage(fileStore.getFileUri(fileName), {
      signal,
      onProgress: (progress) => setTableRow(this.store, 'uploadProgress', fileName, progress),
    });
    this.outbox.recordUpload(entryId, fileName, uploadId);
    return uploadId;
  }
}
