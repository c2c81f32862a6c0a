import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server as HttpServer } from 'node:http';
import { type AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ListenOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to the loopback interface. */
  host?: string;
}

export interface HttpService {
  url: string;
  stop: () => Promise<void>;
}

export interface JsonResponse {
  status: number;
  body?: unknown;
}

/** Starts `server` and returns the port that it is bound to. */
export async function bindServer(
  server: Server,
  { port = 0, host = LOOPBACK_HOST }: ListenOptions = {},
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns a port that can be bound. Rejects when `options.port` is in use. */
export async function probePort(options?: ListenOptions): Promise<number> {
  const server = new Server();
  const port = await bindServer(server, options);
  await once(server.close(), 'close');
  return port;
}

export async function startHttpService(
  server: HttpServer,
  options?: ListenOptions,
): Promise<HttpService> {
  const port = await bindServer(server, options);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function startJsonService(
  handleRequest: (request: IncomingMessage) => Promise<JsonResponse>,
  options?: ListenOptions,
): Promise<HttpService> {
  const server = createServer(async (request, response) => {
    const { status, body } = await handleRequest(request).catch((error: unknown) => ({
      status: 500,
      body: { error: String(error) },
    }));
    response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
    response.end(JSON.stringify(body, null, 2));
  });
  return startHttpService(server, options);
}
