import { type Backend, startBackend } from '../../dev/backend';
import { resolveServerBinary } from '../../dev/backend/serverBinary';
import { getStorageDirectory } from './testRun';

/** Starts a backend that is sized for one test, on the existing database `databaseName`. */
export function startTestServer(
  databaseName: string,
  environment: Record<string, string> = {},
): Promise<Backend> {
  return startBackend({
    binaryPath: resolveServerBinary(),
    databaseName,
    storageDirectory: getStorageDirectory(databaseName),
    environment: { DATABASE_POOL_SIZE: '4', WORKER_COUNT: '1', ...environment },
  });
}
