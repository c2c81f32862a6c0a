import { cp, rename } from 'node:fs/promises';

import { connectToDatabase, createDatabase, listDatabases } from '../../dev/backend/database';
import { seedDatabase } from '../../dev/seed';
import { startTestServer } from './startTestServer';
import { DATABASE_PREFIX, generateDatabaseName, getStorageDirectory } from './testRun';

const TEMPLATE_NAME = `${DATABASE_PREFIX}_seeded`;

async function createSeededDatabase(): Promise<string> {
  const databaseName = generateDatabaseName();
  await createDatabase(databaseName);
  const backend = await startTestServer(databaseName);
  await seedDatabase(backend).finally(backend.stop);
  return databaseName;
}

async function ensureTemplate(): Promise<void> {
  const client = await connectToDatabase('postgres');
  try {
    // One worker seeds while the others wait. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
    if ((await listDatabases()).includes(TEMPLATE_NAME)) return;

    // Renaming last keeps a failed seed from leaving a partial template.
    const databaseName = await createSeededDatabase();
    await rename(getStorageDirectory(databaseName), getStorageDirectory(TEMPLATE_NAME));
    await client.query(`ALTER DATABASE ${databaseName} RENAME TO ${TEMPLATE_NAME}`);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` and its files as a copy of the seed, which runs once per test run. */
export async function cloneSeedTemplate(databaseName: string): Promise<void> {
  await ensureTemplate();
  await createDatabase(databaseName, TEMPLATE_NAME);
  await cp(getStorageDirectory(TEMPLATE_NAME), getStorageDirectory(databaseName), {
    recursive: true,
  });
}
