import type { ChatDependencies } from './dependencies';
import { truncateHistory, type History } from './history';
import type { OutboxEntry } from './outboxEntries';
import type { ChatState, ChatStore } from './state';

// Each key holds its format version. A release that changes `OutboxEntry` must take a new key and
// convert the entries under the old one; the other keys hold a cache that may be dropped.
export const OUTBOX_KEY = 'chat:outbox:v1';
const INDEX_KEY = 'chat:index:v1';
const HISTORY_KEY_PREFIX = 'chat:history:v1:';

// Android allows about 6 MB for all entries of an app.
export const MAX_STORED_HISTORY_COUNT = 20;
export const MAX_STORED_MESSAGE_COUNT = 100;
const MAX_STORED_HISTORY_LENGTH = 80_000;

const CACHE_WRITE_DELAY_MS = 1_000;

interface CacheIndex extends Pick<ChatState, 'unreadStates' | 'pendingReads'> {
  /** Least recently changed first. */
  conversationIds: string[];
}

function serializeHistory(history: History, messageCount = MAX_STORED_MESSAGE_COUNT): string {
  const json = JSON.stringify(truncateHistory(history, messageCount));
  const fits = json.length <= MAX_STORED_HISTORY_LENGTH || messageCount === 1;
  return fits ? json : serializeHistory(history, Math.ceil(messageCount / 2));
}

/** Stores the outbox at every change, and the recent histories and unread counts after a delay. */
export class ChatStorage {
  private storedHistories: ChatState['histories'] = {};
  private cacheTimer?: ReturnType<typeof setTimeout>;
  private unsubscribe?: () => void;

  constructor(
    private readonly store: ChatStore,
    private readonly dependencies: Pick<ChatDependencies, 'storage' | 'onStorageError'>,
  ) {}

  /** Merges the stored state under whatever has changed in memory since the client was created. */
  async restoreState(): Promise<void> {
    const outbox = (await this.readValue<OutboxEntry[]>(OUTBOX_KEY)) ?? [];
    const index = await this.readValue<CacheIndex>(INDEX_KEY);
    for (const conversationId of index?.conversationIds ?? []) {
      const history = await this.readValue<History>(HISTORY_KEY_PREFIX + conversationId);
      if (history) this.storedHistories[conversationId] = history;
    }

    this.store.setState((state) => ({
      outbox: [...outbox, ...state.outbox],
      histories: { ...this.storedHistories, ...state.histories },
      unreadStates: { ...index?.unreadStates, ...state.unreadStates },
      pendingReads: { ...index?.pendingReads, ...state.pendingReads },
    }));
  }

  start(): void {
    if (this.store.getState().outbox.length > 0) this.writeOutbox();
    this.unsubscribe = this.store.subscribe((state, previous) => {
      // An acknowledged message is stored in its history before it leaves the stored outbox.
      if (state.outbox.length < previous.outbox.length) this.writeCache();
      if (state.outbox !== previous.outbox) this.writeOutbox();
      if (state.histories !== previous.histories || state.unreadStates !== previous.unreadStates) {
        this.cacheTimer ??= setTimeout(() => this.writeCache(), CACHE_WRITE_DELAY_MS);
      }
    });
  }

  /** Drops the delayed write, which could otherwise follow the erasure at sign-out. */
  stop(): void {
    this.unsubscribe?.();
    clearTimeout(this.cacheTimer);
  }

  private writeOutbox(): void {
    const { storage, onStorageError } = this.dependencies;
    storage.setItem(OUTBOX_KEY, JSON.stringify(this.store.getState().outbox)).catch(onStorageError);
  }

  private writeCache(): void {
    clearTimeout(this.cacheTimer);
    this.cacheTimer = undefined;

    const { storage } = this.dependencies;
    const { histories, unreadStates, pendingReads } = this.store.getState();
    const recentEntries = Object.entries(histories).slice(-MAX_STORED_HISTORY_COUNT);
    const conversationIds = recentEntries.map(([id]) => id);
    const index: CacheIndex = { conversationIds, unreadStates, pendingReads };

    const removals = Object.keys(this.storedHistories)
      .filter((id) => !conversationIds.includes(id))
      .map((id) => storage.removeItem(HISTORY_KEY_PREFIX + id));
    const writes = recentEntries
      .filter(([id, history]) => history !== this.storedHistories[id])
      .map(([id, history]) => storage.setItem(HISTORY_KEY_PREFIX + id, serializeHistory(history)));
    this.storedHistories = Object.fromEntries(recentEntries);

    // The server has everything that the cache holds, so a failed write loses nothing.
    const indexWrite = storage.setItem(INDEX_KEY, JSON.stringify(index));
    void Promise.allSettled([...removals, ...writes, indexWrite]);
  }

  /** An unreadable value counts as absent, so that it cannot keep chat from starting. */
  private async readValue<Value>(key: string): Promise<Value | null> {
    try {
      return JSON.parse((await this.dependencies.storage.getItem(key)) ?? 'null') as Value | null;
    } catch {
      return null;
    }
  }
}
