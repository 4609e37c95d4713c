import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTempDirectory } from '@fole/server/testing/tempDirectory.js';
import { startTestBackend } from '@fole/server/testing/testBackend.js';
import { runEditor } from '../../testing/runEditor.js';

test('a roster is previewed, then applied whole or not at all', async (t) => {
  const backend = await startTestBackend();
  t.after(backend.close);

  function run(contents, ...flags) {
    const file = join(createTempDirectory({ 'students.csv': contents }), 'students.csv');
    return runEditor(['roster', file, ...flags], { DATABASE_URL: backend.databaseUrl });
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
