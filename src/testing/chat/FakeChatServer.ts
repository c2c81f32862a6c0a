import type { ClientFrame, Connection, ConnectionHandlers, ServerFrame } from '@/api/socket/types';
import type { OutboxFrame } from '@/features/chat/client/outboxEntries';
import type { Message, ServerFrameOf, UnreadState, UserSummary } from '@/features/chat/types';

import { FakeMessageLog } from './FakeMessageLog';

type ErrorFields = Pick<ServerFrameOf<'error'>, 'code'> & Partial<ServerFrameOf<'error'>>;
type WriteResult = { message: Message; isDuplicate?: boolean } | { error: ErrorFields };
type Frame = ClientFrame | ServerFrame;

const EDITED_AT = '2026-06-03T16:00:00Z';

/** The chat protocol in memory. The acceptance and fault tests cover the real server. */
export class FakeChatServer {
  readonly log = new FakeMessageLog();
  readonly receivedFrames: ClientFrame[] = [];
  /** The content of the `ready` frame. */
  unreadStates: UnreadState[] = [];
  /** Each one answers one send, edit or delete, which is then not applied. */
  queuedErrors: ErrorFields[] = [];
  shouldDropFrame = (_frame: Frame): boolean => false;
  /** The network between both sides, which may call `deliver` at any time and any number of times. */
  transmitFrame = (deliver: () => void): void => void Promise.resolve().then(deliver);

  private readonly sockets = new Set<ConnectionHandlers>();

  acceptConnection(user: UserSummary, socket: ConnectionHandlers): Connection {
    const handshake = setTimeout(() => {
      this.sockets.add(socket);
      socket.onFrame({ type: 'ready', unread: this.unreadStates });
    });
    return {
      sendFrame: (frame) => this.transmit(frame, () => this.handleFrame(user, socket, frame)),
      close: () => {
        clearTimeout(handshake);
        this.sockets.delete(socket);
      },
    };
  }

  listFrames(type: ClientFrame['type']): ClientFrame[] {
    return this.receivedFrames.filter((frame) => frame.type === type);
  }

  closeConnections(code?: number): void {
    this.sockets.forEach((socket) => socket.onClose(code));
  }

  /** Ends every connection without telling its device, as a suspended phone's connections end. */
  abandonConnections(): void {
    this.sockets.clear();
  }

  broadcastFrame(frame: ServerFrame): void {
    this.sockets.forEach((socket) => this.sendFrame(socket, frame));
  }

  sendMessage(fields: Partial<Message>): Message {
    return this.publishMessage('message.new', this.log.addMessage(fields));
  }

  editMessage(id: string, text: string): Message {
    const message = { ...this.log.findMessage(id)!, text, editedAt: EDITED_AT };
    return this.publishMessage('message.updated', this.log.writeMessage(message));
  }

  deleteMessage(id: string): Message {
    const erasedFields = { text: '', replyToId: null, replyTo: null, state: 'deleted' } as const;
    const message = { ...this.log.findMessage(id)!, ...erasedFields };
    return this.publishMessage('message.deleted', this.log.writeMessage(message));
  }

  private publishMessage(
    type: 'message.new' | 'message.updated' | 'message.deleted',
    message: Message,
  ): Message {
    this.broadcastFrame({ type, message });
    return message;
  }

  private handleFrame(user: UserSummary, socket: ConnectionHandlers, frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (frame.type === 'ping') return this.sendFrame(socket, { type: 'pong' });
    if (frame.type === 'read' || frame.type === 'typing') return;

    const ids = { id: frame.id, requestId: 'requestId' in frame ? frame.requestId : null };
    const result = this.applyWrite(user, frame);
    if ('error' in result) {
      const { code } = result.error;
      const defaults = { message: code, detail: code, retryable: false, retryAfterMs: null };
      return this.sendFrame(socket, { ...ids, ...defaults, ...result.error, type: 'error' });
    }
    const { conversationId, sequence, revision } = result.message;
    const message = result.isDuplicate ? result.message : null;
    this.sendFrame(socket, { type: 'ack', ...ids, conversationId, sequence, revision, message });
  }

  private applyWrite(sender: UserSummary, frame: OutboxFrame): WriteResult {
    const error = this.queuedErrors.shift();
    if (error) return { error };

    const message = this.log.findMessage(frame.id);
    if (frame.type === 'message.send') {
      if (message) return { message, isDuplicate: true };
      const { id, conversationId, text = '', replyToId = null } = frame;
      return { message: this.sendMessage({ id, conversationId, sender, text, replyToId }) };
    }
    if (!message) return { error: { code: 'not_found' } };
    const isDeleted = message.state === 'deleted';
    if (frame.type === 'message.delete') {
      return isDeleted ? { message, isDuplicate: true } : { message: this.deleteMessage(frame.id) };
    }
    if (message.text === frame.text) return { message, isDuplicate: true };
    const isStale = isDeleted || message.revision !== frame.baseRevision;
    if (isStale) return { error: { code: 'message_changed' } };
    return { message: this.editMessage(frame.id, frame.text) };
  }

  private sendFrame(socket: ConnectionHandlers, frame: ServerFrame): void {
    if (this.sockets.has(socket)) this.transmit(frame, () => socket.onFrame(frame));
  }

  private transmit(frame: Frame, deliver: () => void): void {
    if (!this.shouldDropFrame(frame)) this.transmitFrame(deliver);
  }
}
