import type { ServerFrameOf } from '../types';
import { getFrameId, type OutboxFrame } from './outboxEntries';

export const ACK_TIMEOUT_MS = 10_000;

type Ack = ServerFrameOf<'ack'>;

interface PendingRequest {
  resolve: (ack: Ack) => void;
  reject: (error: Error) => void;
}

interface FrameSender {
  sendFrame: (frame: OutboxFrame) => void;
  checkConnection: () => void;
}

/** The server's `error` frame. */
export class FrameError extends Error {
  readonly isRetryable: boolean;
  readonly code: string;
  readonly userMessage: string;
  readonly retryAfterMs: number;

  constructor(frame: ServerFrameOf<'error'>) {
    super(frame.detail);
    this.isRetryable = frame.retryable;
    this.code = frame.code;
    this.userMessage = frame.message;
    this.retryAfterMs = frame.retryAfterMs ?? 0;
  }
}

/** Matches each sent frame with its `ack` or `error`. */
export class AckTracker {
  private readonly pendingRequests = new Map<string, PendingRequest>();

  constructor(private readonly socket: FrameSender) {}

  /** Rejects on an `error` frame, a timeout or a disconnect. */
  sendRequest(frame: OutboxFrame): Promise<Ack> {
    const frameId = getFrameId(frame);
    let timer: ReturnType<typeof setTimeout>;

    return new Promise<Ack>((resolve, reject) => {
      this.pendingRequests.set(frameId, { resolve, reject });
      timer = setTimeout(() => {
        reject(new Error(`no ack for frame ${frameId} within ${ACK_TIMEOUT_MS} ms`));
        this.socket.checkConnection();
      }, ACK_TIMEOUT_MS);
      this.socket.sendFrame(frame);
    }).finally(() => {
      clearTimeout(timer);
      this.pendingRequests.delete(frameId);
    });
  }

  settleRequest(frame: ServerFrameOf<'ack' | 'error'>): void {
    const request = this.pendingRequests.get(getFrameId(frame));
    if (frame.type === 'ack') request?.resolve(frame);
    else request?.reject(new FrameError(frame));
  }

  rejectAllRequests(): void {
    this.pendingRequests.forEach(({ reject }) => reject(new Error('socket closed before the ack')));
  }
}
