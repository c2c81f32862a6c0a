import { calculateBackoffMs, type BackoffPolicy } from '@/lib/backoff';

import type { ClientFrame, Connection, ServerFrame, SocketTransport } from './types';

export const IDLE_TIMEOUT_MS = 25_000;
export const PONG_TIMEOUT_MS = 10_000;
const HANDSHAKE_TIMEOUT_MS = 30_000;
export const RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 500, maxDelayMs: 15_000 };

/** The session has ended, or the account is suspended. */
const SESSION_CLOSE_CODES = [4401, 4403];

interface SocketListener {
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: () => void;
}

/** Keeps one connection open: it detects a dead one with pings and reconnects with backoff. */
export class ReconnectingSocket {
  private status: 'stopped' | 'waiting' | 'connecting' | 'connected' | 'pinging' = 'stopped';
  private connection: Connection | null = null;
  /** Incremented at each disconnect, so that events of an abandoned connection are ignored. */
  private generation = 0;
  private failureCount = 0;
  private mustVerifySession = false;
  /** Each status has one deadline: the next attempt, the handshake, the next ping or its pong. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly transport: SocketTransport,
    private readonly listener: SocketListener,
  ) {}

  start(): void {
    void this.connect();
  }

  stop(): void {
    this.disconnect('stopped');
  }

  /** Discards `frame` while there is no connection. */
  sendFrame(frame: ClientFrame): void {
    if (this.isOpen()) this.connection?.sendFrame(frame);
  }

  /** Skips the backoff, or pings a connection that may have died without closing. */
  checkConnection(): void {
    if (this.status === 'waiting') void this.connect();
    else if (this.status === 'connected') this.sendPing();
  }

  /** Abandons the open connection. The next attempt follows the usual backoff. */
  reconnect(): void {
    if (this.isOpen()) this.handleClose();
  }

  private isOpen(): boolean {
    return this.status === 'connected' || this.status === 'pinging';
  }

  private async connect(): Promise<void> {
    const { generation } = this;
    const isCurrent = (): boolean => generation === this.generation;
    this.status = 'connecting';
    this.setTimer(() => this.handleClose(), HANDSHAKE_TIMEOUT_MS);

    try {
      if (this.mustVerifySession) await this.transport.verifySession();
      if (!isCurrent()) return;
      const connection = await this.transport.openConnection({
        onFrame: (frame) => isCurrent() && this.handleFrame(frame),
        onClose: (code) => isCurrent() && this.handleClose(code),
      });
      if (isCurrent()) this.connection = connection;
      else connection.close();
    } catch {
      if (isCurrent()) this.handleClose();
    }
  }

  private handleFrame(frame: ServerFrame): void {
    this.status = 'connected';
    this.failureCount = 0;
    this.setTimer(() => this.sendPing(), IDLE_TIMEOUT_MS);
    this.listener.onFrame(frame);
  }

  private sendPing(): void {
    this.status = 'pinging';
    this.setTimer(() => this.handleClose(), PONG_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private handleClose(code = 0): void {
    // A WebSocket does not expose the status of a failed handshake, which may have been 401.
    this.mustVerifySession = this.status === 'connecting' || SESSION_CLOSE_CODES.includes(code);
    this.failureCount += 1;
    this.disconnect('waiting');
    const delayMs = calculateBackoffMs(this.failureCount, RECONNECT_BACKOFF);
    this.setTimer(() => void this.connect(), delayMs);
  }

  private disconnect(status: 'stopped' | 'waiting'): void {
    this.status = status;
    this.generation += 1;
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = null;
    this.listener.onDisconnect();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
