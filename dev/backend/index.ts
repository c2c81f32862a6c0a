import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { type AppleServer, startAppleServer } from './appleServer';
import { getDatabaseUrl } from './database';
import { type MailInbox, startMailInbox } from './mailInbox';
import { type ServerProcess, type ServerProcessOptions, startServerProcess } from './serverProcess';

export interface BackendOptions extends ServerProcessOptions {
  databaseName: string;
  storageDirectory: string;
  inboxPort?: number;
}

export interface Backend {
  databaseName: string;
  server: ServerProcess;
  inbox: MailInbox;
  apple: AppleServer;
  stop: () => Promise<void>;
}

/** Starts the real server, configured to use a local SMTP inbox and a local Apple server. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  await mkdir(options.storageDirectory, { recursive: true });
  const inbox = await startMailInbox(options.inboxPort);
  const apple = await startAppleServer();

  const server = await startServerProcess({
    ...options,
    environment: {
      DATABASE_URL: getDatabaseUrl(options.databaseName),
      JWT_SECRET: randomBytes(32).toString('hex'),
      STORAGE_URL: pathToFileURL(options.storageDirectory).href,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Kote Nou <no-reply@kotenou.example>',
      OPERATOR_NAME: 'Kote Nou',
      OPERATOR_EMAIL: 'support@kotenou.example',
      // The seed sends every user's requests from one address within seconds.
      RATE_LIMIT_MULTIPLIER: process.env.RATE_LIMIT_MULTIPLIER ?? '100',
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
      ...apple.environment,
      ...options.environment,
    },
  });

  return {
    databaseName: options.databaseName,
    server,
    inbox,
    apple,
    stop: async () => {
      await server.stop();
      await Promise.all([inbox.stop(), apple.stop()]);
    },
  };
}
