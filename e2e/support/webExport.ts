import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, EXPO_CLI_PATH, ROOT_DIRECTORY } from '../../dev/paths';

export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

const SOURCE_HASH_PATH = path.join(WEB_EXPORT_DIRECTORY, 'source-hash');
const SOURCE_DIRECTORIES = ['assets', 'dev', 'src'];
const SOURCE_FILES = ['app.config.ts', 'package-lock.json'];
const UNBUNDLED_FILE_PATTERN = /^dev\/(\.|dist\/|backend\/|seed\/)|^src\/testing\/|\.test\.tsx?$/;

function listFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...SOURCE_DIRECTORIES.flatMap(listFiles)].sort()) {
    if (UNBUNDLED_FILE_PATTERN.test(file)) continue;
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the existing export has the same sources. */
export function updateWebExport(): void {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  console.log('Exporting the dev entry for the browser…');
  execFileSync(EXPO_CLI_PATH, ['export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
