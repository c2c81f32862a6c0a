import { ChatClient } from '@/features/chat/client/ChatClient';
import type { ChatDependencies } from '@/features/chat/client/dependencies';
import type { Message, UserSummary } from '@/features/chat/types';

import { CONVERSATION_ID, OWN_USER } from '../builders/chat';
import { createFakeFileStore } from '../fakeFileStore';
import type { FakeChatServer } from './FakeChatServer';
import { createMemoryStorage } from './memoryStorage';

type SendInput = Parameters<ChatClient['commands']['sendMessage']>[0];

let idCount = 0;

/** One installation of the chat client against `FakeChatServer`. Its storage survives a restart. */
export class FakeDevice {
  isOffline = false;
  /** Runs between the moment when the server reads a page and the moment when the page arrives. */
  waitForResponse = async (): Promise<unknown> => undefined;
  readonly dependencies;
  client: ChatClient;

  constructor(
    server: FakeChatServer,
    readonly user: UserSummary = OWN_USER,
  ) {
    this.dependencies = {
      userId: user.id,
      storage: createMemoryStorage(),
      fileStore: createFakeFileStore(),
      generateId: () => `id-${(idCount += 1)}`,
      onStorageError: jest.fn(),
      transport: {
        verifySession: jest.fn(),
        openConnection: async (handlers) => {
          this.assertOnline();
          return server.acceptConnection(user, handlers);
        },
      },
      http: {
        fetchLinkPreviewToken: jest.fn(async () => 'preview-token'),
        uploadImage: jest.fn(async (uri: string) => `upload:${uri.split('/').at(-1)}`),
        fetchMessages: async (conversationId, query) => {
          this.assertOnline();
          const page = server.log.getPage(conversationId, query);
          await this.waitForResponse();
          return page;
        },
      },
    } satisfies ChatDependencies;
    this.client = new ChatClient(this.dependencies);
  }

  get state() {
    return this.client.store.getState();
  }

  get messages(): Message[] {
    return this.state.histories[CONVERSATION_ID]?.messages ?? [];
  }

  /** Kills the running client, if any, and starts a new one with the conversation open. */
  async launch(): Promise<void> {
    this.client.stop();
    this.client = new ChatClient(this.dependencies);
    await this.client.start();
    this.client.openConversation(CONVERSATION_ID);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) this.client.socket.reconnect();
    else this.client.socket.checkConnection();
  }

  sendMessage(text: string, overrides?: Partial<SendInput>): Promise<void> {
    const origin = { conversationId: CONVERSATION_ID, sender: this.user };
    return this.client.commands.sendMessage({ ...origin, text, ...overrides });
  }

  private assertOnline(): void {
    if (this.isOffline) throw new Error('the device is offline');
  }
}
