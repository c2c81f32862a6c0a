import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UnreadState, UserSummary } from '../types';
import type { History } from './history';
import type { OutboxEntry } from './outboxEntries';

/** The value type of each table. All but `uploadProgress` are keyed by conversation id. */
interface TableValues {
  histories: History;
  syncErrors: unknown;
  unreadStates: UnreadState;
  /** Read sequences that the server has not confirmed. */
  pendingReads: number;
  typingUsers: UserSummary[];
  /** The uploaded fraction of each outbox image, keyed by file name. */
  uploadProgress: number;
}

type Tables = { [Name in keyof TableValues]: Record<string, TableValues[Name]> };

export interface ChatState extends Tables {
  isConnected: boolean;
  openConversationId: string | null;
  outbox: OutboxEntry[];
}

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(): ChatStore {
  return createStore<ChatState>(() => ({
    isConnected: false,
    openConversationId: null,
    outbox: [],
    histories: {},
    syncErrors: {},
    unreadStates: {},
    pendingReads: {},
    typingUsers: {},
    uploadProgress: {},
  }));
}

/** Writes one row of a table; `undefined` deletes it. The written row becomes the last key. */
export function setTableRow<Name extends keyof TableValues>(
  store: ChatStore,
  tableName: Name,
  key: string,
  value: TableValues[Name] | undefined,
): void {
  const table: Record<string, unknown> = store.getState()[tableName];
  const { [key]: previousValue, ...otherRows } = table;
  if (previousValue === value) return;
  store.setState({ [tableName]: value === undefined ? otherRows : { ...otherRows, [key]: value } });
}
