// Runs Schemathesis against a seeded server of its own, signed in as an owner who moderates.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Backend, startBackend } from '../dev/backend';
import { createDatabase, dropDatabase } from '../dev/backend/database';
import { resolveServerBinary } from '../dev/backend/serverBinary';
import { ROOT_DIRECTORY } from '../dev/paths';
import { seedDatabase } from '../dev/seed';
import { TEST_LOGINS } from '../dev/seed/members';
import { type ApiUser, signInUser } from '../dev/seed/users';
import { createOperationInputs, type OperationInputs } from './fuzz/operationInputs';
import { ResourceFactory } from './fuzz/ResourceFactory';
import { listOperationsWithoutSuccess } from './fuzz/successCoverage';

const DOCUMENT_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');

/** It would contact generated hosts. */
const EXCLUDED_OPERATION_ID = 'request_link_preview';
/** Schemathesis sends no WebSocket handshake. */
const SOCKET_OPERATION_ID = 'open_socket';

/** Most generated strings are too short for a field's rules, so half are drawn from these. */
const VALID_TEXTS = [
  'Ti Chodye\u0300 Kitchen',
  'Manje a bon 👩‍🍳🇭🇹',
  `L'église "100%" \\ <b>_'); --`,
  '\u202eمرحبا بالعالم\r\nBcc: rose@kotenou.example',
  '\ufdfa'.repeat(40),
];

function formatConfig(viewer: ApiUser, inputs: OperationInputs): string {
  const formatHeaders = ({ accessToken }: ApiUser): string =>
    `headers = { Authorization = "Bearer ${accessToken}" }`;
  const lines = [
    formatHeaders(viewer),
    `dictionaries.texts.values = ${JSON.stringify(VALID_TEXTS)}`,
    'generation.dictionaries.string = { dictionary = "texts", probability = 0.5 }',
  ];
  for (const [operationId, { sender = viewer, ...locations }] of Object.entries(inputs)) {
    lines.push('[[operations]]', `include-operation-id = "${operationId}"`, formatHeaders(sender));
    for (const [location, values] of Object.entries(locations)) {
      for (const [name, value] of Object.entries(values)) {
        lines.push(`parameters."${location}.${name}" = ${JSON.stringify(value)}`);
      }
    }
  }
  return lines.join('\n');
}

/** Resolves to whether every check passed, and every operation succeeded at least once. */
async function runSchemathesis(backend: Backend, workingDirectory: string): Promise<boolean> {
  await seedDatabase(backend);
  await backend.server.grantModerator(TEST_LOGINS.owner);
  const viewer = await signInUser(backend.server.url, TEST_LOGINS.owner);
  const inputs = await createOperationInputs(new ResourceFactory(backend, viewer));
  await writeFile(path.join(workingDirectory, 'schemathesis.toml'), formatConfig(viewer, inputs));

  const archivePath = path.join(workingDirectory, 'requests.har');
  const commandArguments = [
    'run',
    DOCUMENT_PATH,
    `--url=${backend.server.url}`,
    '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
    `--exclude-operation-id=${EXCLUDED_OPERATION_ID}`,
    `--report-har-path=${archivePath}`,
    ...process.argv.slice(2),
  ];
  const child = spawn('schemathesis', commandArguments, {
    cwd: workingDirectory,
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) return false;

  const operationIds = (await listOperationsWithoutSuccess(DOCUMENT_PATH, archivePath)).filter(
    (id) => id !== EXCLUDED_OPERATION_ID && id !== SOCKET_OPERATION_ID,
  );
  console.log(`Operations without a 2xx response: ${operationIds.join(', ') || 'none'}`);
  return operationIds.length === 0;
}

async function fuzzApi(): Promise<void> {
  const binaryPath = resolveServerBinary();
  const databaseName = `kotenou_fuzz_${process.pid}`;
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'kotenou-fuzz-'));
  await createDatabase(databaseName);
  try {
    const environment = { RUST_LOG: 'error' };
    const backend = await startBackend({ binaryPath, databaseName, storageDirectory, environment });
    const hasPassed = await runSchemathesis(backend, storageDirectory).finally(backend.stop);
    process.exitCode = hasPassed ? 0 : 1;
  } finally {
    await dropDatabase(databaseName);
    await rm(storageDirectory, { recursive: true });
  }
}

void fuzzApi();
