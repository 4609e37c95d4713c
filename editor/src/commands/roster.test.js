import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startTestBackend } from '@fole/server/testing/testBackend.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

test('a roster is previewed, then applied whole or not at all', async (t) => {
  const backend = await startTestBackend();
  const folder = mkdtempSync(join(tmpdir(), 'roster-'));
  t.after(backend.close);
  t.after(() => rmSync(folder, { recursive: true }));

  function run(contents, ...flags) {
    const file = join(folder, 'students.csv');
    writeFileSync(file, contents);
    const env = { ...process.env, DATABASE_URL: backend.databaseUrl };
    return spawnSync(process.execPath, [CLI, 'roster', file, ...flags], { env, encoding: 'utf8' });
  }
  const ana = await backend.signIn('ana@example.com');
  const claim = async () => (await ana.call('POST /student/claim')).status;
  const autumn = '\ufeffEmail\tEnds\nAna@example.com\t\nblerim@example.com\t2027-06-30\n';

  assert.match(run(autumn).stdout, /add +ana@example.com.*2 to add.*Nothing was changed/s);
  assert.equal(await claim(), 403);

  assert.match(run(Buffer.from(autumn, 'utf16le'), '--apply').stdout, /Applied/);
  assert.equal(await claim(), 200);
  assert.match(run(autumn).stdout, /0 to add, 0 to change, 0 to remove/);

  const refused = run('Email\ndren@example.com\nera@example\n', '--apply');
  assert.equal(refused.status, 1);
  assert.match(refused.stderr, /Line 3.*Nothing was changed/s);
  assert.equal(await claim(), 200);

  const { stdout } = run('blerim@example.com\ndren@example.com\n', '--apply');
  assert.match(
    stdout,
    /remove ana@.*\nchange blerim@.*until 2027-06-30 → no end date.*\nadd +dren@/,
  );
  assert.equal(await claim(), 403);
});
