import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { type HttpService, isResponding, LOOPBACK_HOST, probePort } from './network';

const HEALTH_POLL_INTERVAL_MS = 50;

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

/** Runs `kotenou-server serve` on a free loopback port and waits until /health answers. */
export async function startServerProcess({
  binaryPath,
  environment,
}: ServerProcessOptions): Promise<ServerProcess> {
  const address = `${LOOPBACK_HOST}:${await probePort()}`;
  const url = `http://${address}`;
  const env = { PUBLIC_URL: url, ...process.env, ...environment, BIND_ADDRESS: address };

  const child = spawn(binaryPath, ['serve'], { env, stdio: ['ignore', 'inherit', 'inherit'] });
  await once(child, 'spawn');

  const terminateChild = (): boolean => child.kill();
  process.on('exit', terminateChild);
  const exited = once(child, 'close').finally(() => process.off('exit', terminateChild));

  while (!(await isResponding(`${url}/health`))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) {
      throw new Error(`kotenou-server exited with status ${exitStatus} during start-up.`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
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
