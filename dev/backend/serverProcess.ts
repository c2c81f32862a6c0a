import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { type HttpService, LOOPBACK_HOST } from './network';

const LISTENING_PATTERN = /listening address=(\S+)/;

export interface ServerProcessOptions {
  binaryPath: string;
  environment: Record<string, string>;
}

export interface ServerProcess extends HttpService {
  pid: number;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
  grantModerator: (email: string) => Promise<void>;
}

/** Resolves to the address in the server's log, and passes every other line to standard error. */
function readListeningAddress(log: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface({ input: log })
      .on('line', (line) => {
        const address = LISTENING_PATTERN.exec(line)?.[1];
        if (address) resolve(address);
        else console.error(line);
      })
      .on('close', () => reject(new Error('kotenou-server exited during start-up.')));
  });
}

/** Runs `kotenou-server serve` on a free loopback port and waits until it listens. */
export async function startServerProcess({
  binaryPath,
  environment,
}: ServerProcessOptions): Promise<ServerProcess> {
  const env = {
    ...process.env,
    ...environment,
    // The server picks the port. Another process could take one that was probed for it.
    BIND_ADDRESS: `${LOOPBACK_HOST}:0`,
    RUST_LOG: `${environment.RUST_LOG ?? 'warn'},kotenou_server[{address}]=info`,
  };

  const child = spawn(binaryPath, ['serve'], { env, stdio: ['ignore', 'inherit', 'pipe'] });
  await once(child, 'spawn');

  const terminateChild = (): boolean => child.kill();
  process.on('exit', terminateChild);
  const exited = once(child, 'close').finally(() => process.off('exit', terminateChild));

  return {
    url: `http://${await readListeningAddress(child.stderr)}`,
    pid: child.pid!,
    exited,
    grantModerator: async (email) => {
      await promisify(execFile)(binaryPath, ['grant-moderator', email], { env });
    },
    stop: async () => {
      terminateChild();
      await exited;
    },
  };
}
