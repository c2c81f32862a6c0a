import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { bindServer, LOOPBACK_HOST } from '../../../dev/backend/network';

/** A loopback address that outlives its target, and whose connections can be stalled. */
export class TcpProxy {
  /** The host and port, once started. */
  address = '';
  refusalCount = 0;
  private targetPort?: number;
  private readonly clientsByUpstream = new Map<Socket, Socket>();
  private readonly server = createServer({ noDelay: true }, (client) =>
    this.forwardConnection(client),
  );

  async start(): Promise<void> {
    this.address = `${LOOPBACK_HOST}:${await bindServer(this.server)}`;
  }

  async stop(): Promise<void> {
    this.closeConnections();
    await once(this.server.close(), 'close');
  }

  /** Until a target is set, every connection is closed at once. */
  setTarget(loopbackUrl: string): void {
    this.targetPort = Number(new URL(loopbackUrl).port);
  }

  /**
   * Holds the target's connections open without reading them, as a frozen phone does, and refuses
   * new ones. The returned function closes the held connections and accepts new ones again.
   */
  stallConnections(): () => void {
    const { targetPort } = this;
    this.targetPort = undefined;
    this.clientsByUpstream.forEach((client, upstream) => {
      upstream.unpipe(client);
      client.unpipe(upstream);
    });
    return () => {
      this.closeConnections();
      this.targetPort = targetPort;
    };
  }

  private closeConnections(): void {
    for (const socket of [...this.clientsByUpstream].flat()) socket.destroy();
  }

  private forwardConnection(client: Socket): void {
    if (!this.targetPort) {
      this.refusalCount += 1;
      client.destroy();
      return;
    }

    const upstream = connect({ host: LOOPBACK_HOST, port: this.targetPort, noDelay: true });
    this.clientsByUpstream.set(upstream, client);
    client.pipe(upstream).pipe(client);
    upstream.on('error', () => client.destroy());
    client.on('error', () => upstream.destroy());
    client.on('close', () => {
      upstream.destroy();
      this.clientsByUpstream.delete(upstream);
    });
  }
}
