import { createServer, type IncomingMessage } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

import type { Backend } from './backend';
import { type HttpService, type ListenOptions, startHttpService } from './backend/network';
import { API_PATH, APPLE_PATH } from './proxyPaths';

/**
 * Serves the app at `appUrl` and `backend` from one origin, over HTTP and WebSocket, because the
 * server sends no CORS headers.
 */
export function startProxy(
  appUrl: string,
  backend: Backend,
  options?: ListenOptions,
): Promise<HttpService> {
  const routes = [
    { prefix: API_PATH, target: backend.server.url },
    { prefix: APPLE_PATH, target: backend.apple.url },
  ];

  /** Removes the route's prefix from `request.url` and returns the route's target. */
  function routeRequest(request: IncomingMessage): { target: string } {
    const route = routes.find(({ prefix }) => request.url?.startsWith(`${prefix}/`));
    if (!route) return { target: appUrl };
    request.url = request.url?.slice(route.prefix.length);
    return { target: route.target };
  }

  const proxy = createProxyServer();
  // The client sees a failed connection, as it would without a proxy.
  proxy.on('error', (_error, _request, responseOrSocket) => responseOrSocket.destroy());

  const server = createServer((request, response) =>
    proxy.web(request, response, routeRequest(request)),
  );
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, routeRequest(request)),
  );
  return startHttpService(server, options);
}
