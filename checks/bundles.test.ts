import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { exportBundles, getBundlePath, MAX_BUNDLE_BYTES, PLATFORMS } from './bundles';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

describe('production bundles', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kotenou-bundles-'));

  before(() => exportBundles(outputDirectory));

  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    test(`the ${platform} bundle is Hermes bytecode`, () => {
      const bundle = readFileSync(getBundlePath(outputDirectory, platform));

      assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
    });

    test(`the ${platform} bundle is under 7 MB`, (context) => {
      const { byteLength } = readFileSync(getBundlePath(outputDirectory, platform));

      context.diagnostic(`${byteLength} bytes`);
      assert.ok(byteLength < MAX_BUNDLE_BYTES, `the bundle has ${byteLength} bytes`);
    });

    test(`the ${platform} bundle contains the app and no development or test module`, () => {
      const sourceMap = readFileSync(`${getBundlePath(outputDirectory, platform)}.map`, 'utf8');
      const sources: string[] = JSON.parse(sourceMap).sources;

      const toolingSources = sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source));

      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(toolingSources, []);
    });
  }
});
