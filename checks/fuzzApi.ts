// Runs Schemathesis against a seeded server of its own, signed in as an owner who moderates.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Backend, startBackend } from '../dev/backend';
import { createDatabase, dropDatabase, runSql } from '../dev/backend/database';
import { resolveServerBinary } from '../dev/backend/serverBinary';
import { ROOT_DIRECTORY } from '../dev/paths';
import { seedDatabase } from '../dev/seed';
import { TEST_LOGINS } from '../dev/seed/members';
import { signInUser } from '../dev/seed/users';

const OTHER_USER_QUERY = `SELECT id FROM users WHERE email = '${TEST_LOGINS.member}'`;

// A generated id names nothing, so these paths get the id of a seeded row.
const PATH_ID_QUERIES = [
  ['/users/', 'id', OTHER_USER_QUERY],
  ['userId', 'userId', OTHER_USER_QUERY],
  ['^/listings/', 'id', 'SELECT min(id) AS id FROM listings'],
  ['^/reviews/', 'id', 'SELECT id FROM reviews ORDER BY listing_id'],
  ['^/files/', 'id', "SELECT id FROM uploads WHERE purpose = 'listing_photo'"],
  ['^/moderation/listings/', 'id', "SELECT min(id) AS id FROM listings WHERE status = 'pending'"],
  [
    '^/moderation/verification',
    'id',
    "SELECT id FROM verification_requests WHERE status = 'pending'",
  ],
  ['^/moderation/reports/', 'id', 'SELECT id FROM report_groups'],
] as const;

async function writeConfigFile({ databaseName }: Backend, directory: string): Promise<void> {
  let config = '';
  for (const [pathPattern, parameterName, query] of PATH_ID_QUERIES) {
    const [row] = await runSql<{ id: string }>(databaseName, query);
    config += `[[operations]]
include-path-regex = "${pathPattern}"
exclude-operation-id = "delete_listing"
parameters = { "path.${parameterName}" = "${row?.id}" }
`;
  }
  await writeFile(path.join(directory, 'schemathesis.toml'), config);
}

async function runSchemathesis(backend: Backend, workingDirectory: string): Promise<number> {
  await seedDatabase(backend);
  await writeConfigFile(backend, workingDirectory);
  await backend.server.grantModerator(TEST_LOGINS.owner);
  const { accessToken } = await signInUser(backend.server.url, TEST_LOGINS.owner);
  const commandArguments = [
    'run',
    path.join(ROOT_DIRECTORY, 'server/openapi.json'),
    `--url=${backend.server.url}`,
    `--header=Authorization: Bearer ${accessToken}`,
    '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
    // A link preview would contact generated hosts, and the deletion would end the session.
    '--exclude-path=/link-preview',
    '--exclude-operation-id=delete_current_user',
    ...process.argv.slice(2),
  ];
  const child = spawn('schemathesis', commandArguments, {
    cwd: workingDirectory,
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode;
}

async function fuzzApi(): Promise<void> {
  const binaryPath = resolveServerBinary();
  const databaseName = `kotenou_fuzz_${process.pid}`;
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'kotenou-fuzz-'));
  await createDatabase(databaseName);
  try {
    const environment = { RUST_LOG: 'error' };
    const backend = await startBackend({ binaryPath, databaseName, storageDirectory, environment });
    process.exitCode = await runSchemathesis(backend, storageDirectory).finally(backend.stop);
  } finally {
    await dropDatabase(databaseName);
    await rm(storageDirectory, { recursive: true });
  }
}

void fuzzApi();
