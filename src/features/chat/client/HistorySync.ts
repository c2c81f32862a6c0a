import { calculateBackoffMs, type BackoffPolicy } from '@/lib/backoff';

import type { Message } from '../types';
import { isRefusal, type ChatHttp } from './dependencies';
import { createHistory, mergeMessages, parseOlderCursor, type History } from './history';
import { setTableRow, type ChatStore } from './state';
import { waitForDelay } from './waitForDelay';

export const CATCH_UP_PAGE_SIZE = 100;
/** A device that is further behind loads the latest page, and the rest as the user scrolls. */
export const MAX_CATCH_UP_PAGE_COUNT = 10;

const SYNC_BACKOFF: BackoffPolicy = { initialDelayMs: 1_000, maxDelayMs: 30_000 };

interface SyncRun {
  /** The highest revision that was announced while the current request was in flight. */
  requiredRevision: number;
  /** Aborting it ends the wait before the next retry. */
  backoff?: AbortController;
}

/** Keeps each loaded history equal to the server's, from live events and catch-up requests. */
export class HistorySync {
  private readonly runs = new Map<string, SyncRun>();
  private isStopped = false;

  constructor(
    private readonly store: ChatStore,
    private readonly http: ChatHttp,
  ) {}

  stop(): void {
    this.isStopped = true;
    this.runs.forEach((run) => run.backoff?.abort());
  }

  applyLiveMessage(message: Message): void {
    const { conversationId, revision } = message;
    const history = this.getHistory(conversationId);
    if (history && revision > history.syncedRevision) {
      const isNextRevision = revision === history.syncedRevision + 1;
      this.setHistory(conversationId, {
        ...mergeMessages(history, [message]),
        syncedRevision: isNextRevision ? revision : history.syncedRevision,
      });
    }
    void this.syncConversation(conversationId, revision);
  }

  applyPeerRead(conversationId: string, sequence: number): void {
    const history = this.getHistory(conversationId);
    if (history && sequence > history.peerReadSequence) {
      this.setHistory(conversationId, { ...history, peerReadSequence: sequence });
    }
  }

  /** Replaces a history that predates a block, an unblock or an account deletion. */
  applyHistoryVersion(conversationId: string, historyVersion: number): void {
    const history = this.getHistory(conversationId);
    if (!history || history.historyVersion >= historyVersion) return;
    this.deleteHistory(conversationId);
    void this.syncConversation(conversationId);
  }

  deleteHistory(conversationId: string): void {
    this.setHistory(conversationId, undefined);
  }

  /**
   * Catches up, unless the history already includes `requiredRevision`. One run per conversation
   * is active at a time. It never rejects: a failure is stored in `syncErrors`.
   */
  async syncConversation(conversationId: string, requiredRevision = Infinity): Promise<void> {
    const activeRun = this.runs.get(conversationId);
    if (activeRun) {
      activeRun.requiredRevision = Math.max(activeRun.requiredRevision, requiredRevision);
      if (requiredRevision === Infinity) activeRun.backoff?.abort();
      return;
    }

    const run: SyncRun = { requiredRevision };
    this.runs.set(conversationId, run);
    let failureCount = 0;
    while (!this.isStopped && !this.hasRevision(conversationId, run.requiredRevision)) {
      run.requiredRevision = 0;
      try {
        await this.fetchChanges(conversationId);
        setTableRow(this.store, 'syncErrors', conversationId, undefined);
      } catch (error) {
        setTableRow(this.store, 'syncErrors', conversationId, error);
        if (isRefusal(error) && error.code === 'not_found') this.deleteHistory(conversationId);
        // Without a connection, the next `ready` frame starts a new run.
        if (isRefusal(error) || !this.store.getState().isConnected) break;
        failureCount += 1;
        run.requiredRevision = Infinity;
        run.backoff = new AbortController();
        await waitForDelay(calculateBackoffMs(failureCount, SYNC_BACKOFF), run.backoff.signal);
      }
    }
    this.runs.delete(conversationId);
  }

  /** Prepends one page. Rejects when the request fails. */
  async loadOlderPage(conversationId: string, limit?: number): Promise<void> {
    const historyAtRequest = this.getHistory(conversationId);
    if (!historyAtRequest?.olderCursor) return;
    const { olderCursor, syncedRevision } = historyAtRequest;
    const page = await this.http.fetchMessages(conversationId, { before: olderCursor, limit });

    this.applyHistoryVersion(conversationId, page.historyVersion);
    const history = this.getHistory(conversationId);
    if (history?.olderCursor !== olderCursor) return;
    if (history.historyVersion !== page.historyVersion) return;

    // A change to this page that arrived during the request was outside the loaded range and was
    // skipped. Restoring the earlier revision makes the catch-up fetch it again.
    const extendedHistory = { ...history, olderCursor: parseOlderCursor(page), syncedRevision };
    this.setHistory(conversationId, mergeMessages(extendedHistory, page.items));
    void this.syncConversation(conversationId, history.syncedRevision);
  }

  private async fetchChanges(conversationId: string): Promise<void> {
    for (let pageCount = 0; pageCount < MAX_CATCH_UP_PAGE_COUNT; pageCount += 1) {
      const after = this.getHistory(conversationId)?.syncedRevision;
      if (after === undefined) break;
      const query = { after, limit: CATCH_UP_PAGE_SIZE };
      const page = await this.http.fetchMessages(conversationId, query);

      // A lower revision means that the server's database was restored from a backup.
      const history = this.getHistory(conversationId);
      if (history?.historyVersion !== page.historyVersion || page.throughRevision < after) break;

      const isContiguous = after <= history.syncedRevision;
      this.setHistory(conversationId, {
        ...mergeMessages(history, page.items),
        syncedRevision: Math.max(history.syncedRevision, isContiguous ? page.throughRevision : 0),
        peerReadSequence: Math.max(history.peerReadSequence, page.peerReadSequence),
      });
      if (isContiguous && page.nextCursor === null) return;
    }

    const latestPage = await this.http.fetchMessages(conversationId, {});
    this.setHistory(conversationId, createHistory(latestPage));
  }

  private hasRevision(conversationId: string, revision: number): boolean {
    const history = this.getHistory(conversationId);
    return history !== undefined && history.syncedRevision >= revision;
  }

  private getHistory(conversationId: string): History | undefined {
    return this.store.getState().histories[conversationId];
  }

  private setHistory(conversationId: string, history: History | undefined): void {
    setTableRow(this.store, 'histories', conversationId, history);
  }
}
