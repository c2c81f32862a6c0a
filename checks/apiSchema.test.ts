import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

test('src/api/schema.ts matches server/openapi.json', () => {
  const { status, stderr } = spawnSync('npm', ['run', 'generate:api:types', '--', '--check']);

  assert.equal(status, 0, `Run "npm run generate:api".\n${stderr}`);
});
