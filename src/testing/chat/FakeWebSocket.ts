import type { Connection, ConnectionHandlers } from '@/api/socket/types';

/** The global WebSocket of every test. It never connects unless `acceptConnection` is set. */
export class FakeWebSocket {
  static readonly OPEN = 1;
  static acceptConnection?: (handlers: ConnectionHandlers) => Connection;

  readonly readyState = FakeWebSocket.OPEN;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code?: number }) => void;

  private readonly connection = FakeWebSocket.acceptConnection?.({
    onFrame: (frame) => this.onmessage?.({ data: JSON.stringify(frame) }),
    onClose: (code) => this.onclose?.({ code }),
  });

  send(json: string): void {
    this.connection?.sendFrame(JSON.parse(json));
  }

  close(): void {
    this.connection?.close();
  }
}
