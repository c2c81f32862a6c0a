import { createServer } from 'node:http';

import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';
import sirv from 'sirv';

import type { Language } from '@/i18n/languages';

import type { Backend } from '../../dev/backend';
import { createDatabase, dropDatabase } from '../../dev/backend/database';
import { startHttpService } from '../../dev/backend/network';
import { startProxy } from '../../dev/proxy';
import type { ApiUser } from '../../dev/seed/users';
import { Device } from './Device';
import { cloneSeedTemplate } from './seedTemplate';
import { createSignedInStorage } from './signedInStorage';
import { startTestServer } from './startTestServer';
import { TestBackend } from './TestBackend';
import { generateDatabaseName } from './testRun';
import { createTranslator, type Translate } from './translator';
import { WEB_EXPORT_DIRECTORY } from './webExport';

export interface TestOptions {
  /** Whether the database starts as a copy of the seed instead of empty. */
  seeded: boolean;
  language: Language;
  fontScale: number;
}

interface DeviceOptions extends BrowserContextOptions {
  /** Without a user, the app starts as a fresh installation. */
  user?: ApiUser;
  beforeLaunch?: (device: Device) => Promise<unknown>;
}

export type OpenDevice = (options?: DeviceOptions) => Promise<Device>;

interface TestFixtures {
  databaseName: string;
  services: Backend;
  appOrigin: string;
  backend: TestBackend;
  openDevice: OpenDevice;
  t: Translate;
}

export const test = baseTest.extend<TestOptions & TestFixtures, { webExportUrl: string }>({
  seeded: [false, { option: true }],
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  webExportUrl: [
    async ({}, use) => {
      const service = await startHttpService(
        createServer(sirv(WEB_EXPORT_DIRECTORY, { single: true, etag: true })),
      );
      await use(service.url);
      await service.stop();
    },
    { scope: 'worker' },
  ],

  databaseName: async ({ seeded }, use) => {
    const databaseName = generateDatabaseName();
    await (seeded ? cloneSeedTemplate(databaseName) : createDatabase(databaseName));
    await use(databaseName);
    await dropDatabase(databaseName);
  },

  services: async ({ databaseName }, use) => {
    const services = await startTestServer(databaseName);
    await use(services);
    await services.stop();
  },

  appOrigin: async ({ webExportUrl, services }, use) => {
    const proxy = await startProxy(webExportUrl, services);
    await use(proxy.url);
    await proxy.stop();
  },

  backend: async ({ services, language }, use) => {
    await use(new TestBackend(services, language));
  },

  openDevice: async ({ browser, appOrigin, language, fontScale }, use) => {
    const appUrl = `${appOrigin}/?safeArea&fontScale=${fontScale}`;
    const devices: Device[] = [];

    await use(async ({ user, beforeLaunch, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: appOrigin,
        locale: `${language}-US`,
        storageState: user && (await createSignedInStorage(appOrigin, user)),
        ...contextOptions,
      });
      const device = new Device(await context.newPage(), appUrl);
      devices.push(device);
      await beforeLaunch?.(device);
      await device.launch();
      return device;
    });

    const consoleProblems = devices.flatMap((device) => device.consoleProblems);
    await Promise.all(devices.map((device) => device.close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },

  t: async ({ language }, use) => {
    await use(createTranslator(language));
  },
});
