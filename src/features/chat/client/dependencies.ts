import type { SocketTransport } from '@/api/socket/types';
import type { FileStore } from '@/services/fileStore';

import type { MessagePage } from '../types';

export interface UploadOptions {
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

/** The HTTP calls of the chat client. A refusal rejects with a `Refusal`. */
export interface ChatHttp {
  fetchMessages: (
    conversationId: string,
    query: { after?: number; before?: number; limit?: number },
  ) => Promise<MessagePage>;
  fetchLinkPreviewToken: (url: string) => Promise<string | null>;
  /** Resolves to the upload's id. */
  uploadImage: (uri: string, options: UploadOptions) => Promise<string>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ChatDependencies {
  userId: string;
  transport: SocketTransport;
  http: ChatHttp;
  storage: KeyValueStorage;
  fileStore: FileStore;
  generateId: () => string;
  /** Called when the outbox cannot be stored. Its entries are still sent from memory. */
  onStorageError: (error: unknown) => void;
}

/** A failure that would recur on a retry. Every other error is transient. */
export interface Refusal {
  isRetryable: false;
  code?: string;
  userMessage?: string;
}

export function isRefusal(error: unknown): error is Refusal {
  return (error as Partial<Refusal> | undefined)?.isRetryable === false;
}
