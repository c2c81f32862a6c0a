import { ReconnectingSocket } from '@/api/socket/ReconnectingSocket';
import type { ServerFrame } from '@/api/socket/types';

import type { Conversation, ServerFrameOf, UnreadState } from '../types';
import { AckTracker } from './AckTracker';
import { ChatStorage } from './ChatStorage';
import type { ChatDependencies } from './dependencies';
import { HistorySync } from './HistorySync';
import { MessageCommands } from './MessageCommands';
import { Outbox } from './Outbox';
import { OutboxSender } from './OutboxSender';
import { createChatStore } from './state';
import { TypingTracker } from './TypingTracker';
import { UnreadTracker } from './UnreadTracker';

/** How many conversations are loaded before the user opens them, for reading offline. */
const PREFETCH_COUNT = 8;

type FrameListener = (frame: ServerFrame) => void;
type MessageFrame = ServerFrameOf<'message.new' | 'message.updated' | 'message.deleted'>;

/** One session's chat: socket, outbox and histories. It imports neither React nor React Native. */
export class ChatClient {
  readonly store = createChatStore();
  readonly socket: ReconnectingSocket;
  readonly commands: MessageCommands;
  readonly outbox: Outbox;
  readonly history: HistorySync;
  readonly unread: UnreadTracker;
  readonly typing: TypingTracker;

  private readonly userId: string;
  private readonly ackTracker: AckTracker;
  private readonly sender: OutboxSender;
  private readonly storage: ChatStorage;
  private readonly frameListeners = new Set<FrameListener>();
  private isStopped = false;

  constructor(dependencies: ChatDependencies) {
    const { store } = this;
    this.userId = dependencies.userId;
    this.socket = new ReconnectingSocket(dependencies.transport, {
      onFrame: (frame) => {
        this.handleFrame(frame);
        this.frameListeners.forEach((listener) => listener(frame));
      },
      onDisconnect: () => {
        store.setState({ isConnected: false });
        this.ackTracker.rejectAllRequests();
      },
    });
    this.ackTracker = new AckTracker(this.socket);
    this.outbox = new Outbox(store, dependencies.fileStore);
    this.commands = new MessageCommands(this.outbox, dependencies);
    this.sender = new OutboxSender(store, this.outbox, this.ackTracker, dependencies);
    this.history = new HistorySync(store, dependencies.http);
    this.unread = new UnreadTracker(store, (frame) => this.socket.sendFrame(frame));
    this.typing = new TypingTracker(store, (frame) => this.socket.sendFrame(frame));
    this.storage = new ChatStorage(store, dependencies);

    store.subscribe(() => {
      this.outbox.removeDeliveredEntries();
      this.sender.updateDeliveries();
    });
  }

  async start(): Promise<void> {
    await this.storage.restoreState();
    if (this.isStopped) return;
    this.storage.start();
    this.socket.start();
  }

  /** Final: the next session creates a new client. */
  stop(): void {
    this.isStopped = true;
    for (const part of [this.storage, this.socket, this.sender, this.history, this.typing]) {
      part.stop();
    }
  }

  /** Calls `listener` after the client has applied a frame. Returns the unsubscribe function. */
  addFrameListener(listener: FrameListener): () => void {
    this.frameListeners.add(listener);
    return () => void this.frameListeners.delete(listener);
  }

  /** Catches up now and after every reconnect, until the returned function is called. */
  openConversation(conversationId: string): () => void {
    this.store.setState({ openConversationId: conversationId });
    void this.history.syncConversation(conversationId);
    return () => {
      const isStillOpen = this.store.getState().openConversationId === conversationId;
      if (isStillOpen) this.store.setState({ openConversationId: null });
    };
  }

  /** Applies the history version and the unread count of an HTTP response. */
  applyConversation({ id, hidden, historyVersion, unread }: Conversation): void {
    this.history.applyHistoryVersion(id, historyVersion);
    if (hidden) this.unread.deleteState(id);
    else this.unread.applyState(unread);
  }

  /** Erases what the device holds of a conversation in which the user no longer takes part. */
  deleteConversation(conversationId: string): void {
    this.history.deleteHistory(conversationId);
    this.unread.deleteState(conversationId);
    this.outbox.removeEntries(({ message }) => message.conversationId === conversationId);
  }

  /** Loads the first few of `conversations`, one at a time. */
  async prefetchHistories(conversations: { id: string; revision?: number }[]): Promise<void> {
    for (const { id, revision } of conversations.slice(0, PREFETCH_COUNT)) {
      await this.history.syncConversation(id, revision);
    }
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        return this.handleReady(frame.unread);
      case 'ack':
        if (frame.message) this.history.applyLiveMessage(frame.message);
        void this.history.syncConversation(frame.conversationId, frame.revision);
        return this.ackTracker.settleRequest(frame);
      case 'error':
        return this.ackTracker.settleRequest(frame);
      case 'message.new':
      case 'message.updated':
      case 'message.deleted':
        return this.handleMessage(frame);
      case 'unread':
        return this.unread.applyState(frame);
      case 'read':
        return this.history.applyPeerRead(frame.conversationId, frame.sequence);
      case 'typing':
        return this.typing.addUser(frame.conversationId, frame.user);
    }
  }

  private handleReady(unreadStates: UnreadState[]): void {
    this.store.setState({ isConnected: true });
    this.unread.replaceStates(unreadStates);

    const { openConversationId } = this.store.getState();
    if (openConversationId) void this.history.syncConversation(openConversationId);
    void this.prefetchHistories(
      unreadStates
        .filter(({ conversationId, count }) => count > 0 && conversationId !== openConversationId)
        .map(({ conversationId }) => ({ id: conversationId })),
    );
  }

  private handleMessage({ type, message }: MessageFrame): void {
    this.history.applyLiveMessage(message);
    if (message.senderId === this.userId) return;

    if (type === 'message.new') {
      this.unread.countNewMessage(message);
      this.typing.removeUser(message.conversationId, message.sender.id);
    } else {
      this.unread.recountChangedMessage(message);
    }
  }
}
