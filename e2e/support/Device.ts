import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { API_PATH } from '../../dev/proxyPaths';
import { collectConsoleProblems } from './consoleProblems';

/** A method and an API path, in which `*` matches one segment: 'GET /listings/*'. */
export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

type RestoreRoute = () => Promise<void>;

function isAppFile({ pathname }: URL): boolean {
  return pathname === '/' || /^\/(_expo|assets)\//.test(pathname);
}

/** One installation of the app: a browser context with its own storage and connectivity. */
export class Device {
  readonly consoleProblems: string[];
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
  ) {
    this.consoleProblems = collectConsoleProblems(page);
  }

  async launch(): Promise<void> {
    // Chromium's offline emulation leaves open sockets connected, so the device closes them.
    await this.page.context().routeWebSocket(`**${API_PATH}/ws`, async (socket) => {
      if (this.isOffline) return socket.close();
      this.sockets.push(socket, socket.connectToServer());
    });
    await this.page.goto(this.appUrl);
  }

  async close(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    if (isOffline) {
      await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
      // An installed app loads its own files without a network.
      await this.page.route(isAppFile, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium treats a page served that way as public, and blocks its socket to localhost.
      await this.page.context().grantPermissions(['local-network-access']);
    }
    await this.page.context().setOffline(isOffline);
  }

  /** Restarts the app, keeping its storage. */
  async restart({ offline = false } = {}): Promise<void> {
    await this.setOffline(offline);
    await this.page.goto(this.appUrl);
  }

  /** Answers `endpoint` with `status`, or fails the connection when `status` is omitted. */
  failRoute(endpoint: Endpoint, status?: number): Promise<RestoreRoute> {
    return this.interceptRoute(endpoint, (route) =>
      status ? route.fulfill({ status }) : route.abort(),
    );
  }

  /** Holds requests to `endpoint` until the returned function is called. */
  async delayRoute(endpoint: Endpoint): Promise<RestoreRoute> {
    const heldRoutes: Route[] = [];
    const restoreRoute = await this.interceptRoute(endpoint, (route) => heldRoutes.push(route));
    return async () => {
      await restoreRoute();
      await Promise.all(heldRoutes.splice(0).map((route) => route.fallback()));
    };
  }

  private async interceptRoute(
    endpoint: Endpoint,
    handleRoute: (route: Route) => unknown,
  ): Promise<RestoreRoute> {
    const [method, path = ''] = endpoint.split(' ');
    const pathPattern = new RegExp(`^${API_PATH}${path.replaceAll('*', '[^/]+')}$`);
    let isActive = true;

    await this.page.route(
      (url) => pathPattern.test(url.pathname),
      (route, request) =>
        isActive && request.method() === method ? handleRoute(route) : route.fallback(),
    );
    return async () => {
      isActive = false;
    };
  }
}
