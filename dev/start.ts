import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { type Backend, startBackend } from './backend';
import { createDatabase, DATABASE_URL, listDatabases, runSql } from './backend/database';
import { probePort } from './backend/network';
import { resolveServerBinary } from './backend/serverBinary';
import { DEV_DIRECTORY, EXPO_CLI_PATH } from './paths';
import { startProxy } from './proxy';
import { API_PATH } from './proxyPaths';
import { seedDatabase } from './seed';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/members';

// A phone on the same network connects to the proxy and to Metro.
const ALL_INTERFACES = '0.0.0.0';
const APP_POLL_INTERVAL_MS = 250;

async function checkPort(variableName: string, value: string): Promise<number> {
  try {
    return await probePort({ port: Number(value), host: ALL_INTERFACES });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot listen on port ${value} (${code}). Free it, or set ${variableName}.`);
  }
}

async function seedIfEmpty(backend: Backend): Promise<void> {
  const { databaseName } = backend;
  const users = await runSql(databaseName, 'SELECT 1 FROM users LIMIT 1');
  if (users.length > 0) return;

  console.log(`Seeding the database ${databaseName}…`);
  try {
    await seedDatabase(backend);
  } catch (error) {
    throw new Error(`Seeding failed; drop the database ${databaseName} to retry. ${error}`);
  }
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

async function waitForApp(url: string): Promise<void> {
  while (!(await isResponding(url))) await setTimeout(APP_POLL_INTERVAL_MS);
}

function printSummary(appUrl: string, backend: Backend): void {
  const rows = Object.entries({
    App: appUrl,
    API: `${appUrl}${API_PATH}`,
    'Mail inbox': backend.inbox.url,
    Member: TEST_LOGINS.member,
    Owner: TEST_LOGINS.owner,
    Moderator: TEST_LOGINS.moderator,
    Password: TEST_PASSWORD,
  }).map(([label, value]) => `  ${label.padEnd(12)}${value}`);
  console.log(`\nKote Nou is running. Press Ctrl-C to stop.\n\n${rows.join('\n')}\n`);
}

async function runDevelopmentStack(): Promise<void> {
  const proxyPort = await checkPort('DEV_PORT', process.env.DEV_PORT ?? '8080');
  const metroPort = await checkPort('METRO_PORT', process.env.METRO_PORT ?? '8081');
  const inboxPort = await checkPort('INBOX_PORT', process.env.INBOX_PORT ?? '8025');
  const appUrl = `http://localhost:${proxyPort}`;

  const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  if (!(await listDatabases()).includes(databaseName)) await createDatabase(databaseName);

  const backend = await startBackend({
    binaryPath: resolveServerBinary(),
    databaseName,
    storageDirectory: path.join(DEV_DIRECTORY, '.data', databaseName),
    inboxPort,
    environment: { PUBLIC_URL: `${appUrl}${API_PATH}` },
  });
  await seedIfEmpty(backend);
  const proxy = await startProxy(`http://localhost:${metroPort}`, backend, {
    port: proxyPort,
    host: ALL_INTERFACES,
  });

  const expo = spawn(EXPO_CLI_PATH, ['start', '--go', '--port', `${metroPort}`], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_PROXY_PORT: `${proxyPort}` },
    stdio: 'inherit',
  });
  process.on('exit', () => expo.kill());
  void waitForApp(proxy.url).then(() => printSummary(appUrl, backend));

  const [exitCode] = await Promise.race([
    once(expo, 'exit'),
    backend.server.exited.then(() => Promise.reject(new Error('kotenou-server exited.'))),
  ]);
  process.exit(exitCode);
}

// Each child process is stopped by a listener of this process's exit event.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

runDevelopmentStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
