import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { WebSocket as NodeWebSocket } from 'ws';

import { openWebSocket } from '@/api/socket/openWebSocket';
import { ChatClient } from '@/features/chat/client/ChatClient';
import type { ChatHttp } from '@/features/chat/client/dependencies';
import type { Message } from '@/features/chat/types';
import type { FileStore } from '@/services/fileStore';
import { buildUserSummary } from '@/testing/builders/common';
import { createMemoryStorage } from '@/testing/chat/memoryStorage';

import { readBody } from '../../../dev/seed/apiClient';
import { uploadFile } from '../../../dev/seed/uploads';
import type { ApiUser } from '../../../dev/seed/users';
import { TcpProxy } from './TcpProxy';

// Node has a global WebSocket only from version 22.
const WebSocketClass = NodeWebSocket as unknown as typeof WebSocket;

/** Refers to each source file in place, and so deletes nothing. */
const inPlaceFileStore: FileStore = {
  saveFile: async (filePath) => filePath,
  getFileUri: (filePath) => filePath,
  deleteFile: () => undefined,
  deleteAllFiles: () => undefined,
};

function createChatHttp(user: ApiUser): ChatHttp {
  return {
    fetchMessages: (id, query) =>
      readBody(user.api.GET('/conversations/{id}/messages', { params: { path: { id }, query } })),
    fetchLinkPreviewToken: async (url) =>
      (await readBody(user.api.POST('/link-preview', { body: { url } }))).token,
    uploadImage: async (filePath) =>
      (await uploadFile(user, 'chat_image', await readFile(filePath))).id,
  };
}

/** The app's own chat client, running in Node against the real server. */
export class NodeDevice {
  readonly client: ChatClient;
  /** Carries this device's socket only. */
  readonly socketProxy = new TcpProxy();
  /** The ids of the messages that the user wrote, in that order. */
  readonly writtenIds: string[] = [];
  ackCount = 0;
  connectionCount = 0;

  constructor(readonly user: ApiUser) {
    this.client = new ChatClient({
      userId: user.id,
      http: createChatHttp(user),
      storage: createMemoryStorage(),
      fileStore: inPlaceFileStore,
      generateId: randomUUID,
      onStorageError: (error) => {
        throw error;
      },
      transport: {
        verifySession: () => user.api.GET('/me'),
        openConnection: async (handlers) => {
          this.connectionCount += 1;
          const apiUrl = `http://${this.socketProxy.address}`;
          const { accessToken } = user;
          return openWebSocket({ apiUrl, accessToken, language: 'en', WebSocketClass }, handlers);
        },
      },
    });
    this.client.addFrameListener(({ type }) => {
      if (type === 'ack') this.ackCount += 1;
    });
  }

  get state() {
    return this.client.store.getState();
  }

  async start(): Promise<void> {
    await this.socketProxy.start();
    this.socketProxy.setTarget(this.user.apiUrl);
    await this.client.start();
  }

  async stop(): Promise<void> {
    this.client.stop();
    await this.socketProxy.stop();
  }

  listMessages(conversationId: string): Message[] {
    return this.state.histories[conversationId]?.messages ?? [];
  }

  /** Scrolls to the first message: a device that was far behind holds only the latest page. */
  async loadAllMessages(conversationId: string): Promise<Message[]> {
    while (this.state.histories[conversationId]?.olderCursor) {
      await this.client.history.loadOlderPage(conversationId);
    }
    return this.listMessages(conversationId);
  }

  async sendMessage(
    conversationId: string,
    text: string,
    imagePaths: string[] = [],
  ): Promise<void> {
    const sender = buildUserSummary({ id: this.user.id });
    const images = imagePaths.map((uri) => ({ uri, width: 1, height: 1 }));
    await this.client.commands.sendMessage({ conversationId, sender, text, images });
    this.writtenIds.push(this.state.outbox.at(-1)!.id);
  }
}
