import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

describe('production bundles', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kotenou-bundles-'));

  function getBundlePath(platform: string): string {
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  }

  before(() => {
    execFileSync('npx', ['expo', 'export', '--output-dir', outputDirectory, '--source-maps'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    });
  });

  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of ['ios', 'android']) {
    test(`the ${platform} bundle is Hermes bytecode`, () => {
      const bundle = readFileSync(getBundlePath(platform));

      assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    test(`the ${platform} bundle is under 7 MB`, (context) => {
      const { byteLength } = readFileSync(getBundlePath(platform));

      context.diagnostic(`${byteLength} bytes`);
      assert.ok(byteLength < MAX_BUNDLE_BYTES, `the bundle has ${byteLength} bytes`);
    });

    test(`the ${platform} bundle contains the app and no development or test module`, () => {
      const sourceMap = readFileSync(`${getBundlePath(platform)}.map`, 'utf8');
      const sources: string[] = JSON.parse(sourceMap).sources;

      const toolingSources = sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source));

      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(toolingSources, []);
    });
  }
});
