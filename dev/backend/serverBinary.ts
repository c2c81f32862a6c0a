import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../paths';

/** Returns the path in SERVER_BINARY, or builds a debug binary and returns its path. */
export function resolveServerBinary(): string {
  if (process.env.SERVER_BINARY) return path.resolve(process.env.SERVER_BINARY);

  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'server/target';
  const { error, status } = spawnSync(
    'cargo',
    ['build', '--manifest-path', 'server/Cargo.toml', '--target-dir', targetDirectory],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
  if (error) throw new Error(`Cannot run cargo (${error.message}). Install Rust.`);
  if (status !== 0) throw new Error(`cargo build exited with status ${status}.`);

  return path.resolve(ROOT_DIRECTORY, targetDirectory, 'debug/kotenou-server');
}
