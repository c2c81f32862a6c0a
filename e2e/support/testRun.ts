import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, listDatabases } from '../../dev/backend/database';

// Global setup generates the id, and the worker processes inherit it.
process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex');

/** Every database of this run has a name that starts with this prefix. */
export const DATABASE_PREFIX = `kotenou_e2e_${process.env.E2E_RUN_ID}`;

const RUN_DIRECTORY = path.join(tmpdir(), DATABASE_PREFIX);

export function generateDatabaseName(): string {
  return `${DATABASE_PREFIX}_${randomBytes(4).toString('hex')}`;
}

export function getStorageDirectory(databaseName: string): string {
  return path.join(RUN_DIRECTORY, databaseName);
}

export async function deleteRunData(): Promise<void> {
  for (const name of await listDatabases()) {
    if (name.startsWith(DATABASE_PREFIX)) await dropDatabase(name);
  }
  await rm(RUN_DIRECTORY, { recursive: true, force: true });
}
