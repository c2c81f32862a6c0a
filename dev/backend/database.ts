import { userInfo } from 'node:os';

import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/kotenou_dev';

// pg reads the default role from $USER, which is not always set. The server asks the system.
defaults.user ||= userInfo().username;

/** Returns the URL of the database `name` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function connectToDatabase(name: string): Promise<Client> {
  const client = new Client({
    connectionString: getDatabaseUrl(name),
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL.',
    );
  }
  return client;
}

export async function runSql<Row extends QueryResultRow>(
  databaseName: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseName);
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function listDatabases(): Promise<string[]> {
  const rows = await runSql<{ datname: string }>('postgres', 'SELECT datname FROM pg_database');
  return rows.map((row) => row.datname);
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runSql(
    'postgres',
    `CREATE DATABASE ${escapeIdentifier(name)}
     TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql('postgres', `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
