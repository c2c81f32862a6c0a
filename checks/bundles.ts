import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const MAX_BUNDLE_BYTES = 7_000_000;

/** Exports the production entry for every platform, with source maps. */
export function exportBundles(outputDirectory: string): void {
  execFileSync('npx', ['expo', 'export', '--output-dir', outputDirectory, '--source-maps'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
}

export function getBundlePath(outputDirectory: string, platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}
