import assert from 'node:assert/strict';
import { renameSync } from 'node:fs';
import { after, test } from 'node:test';
import { createTempDirectory } from '../../testing/tempDirectory.js';
import { startTestBackend } from '../../testing/testBackend.js';

const INDEX_HTML = '<title>Fole</title>';
const COMPRESSIBLE_TEXT = 'fole '.repeat(2000);
const CONTENT_HASHED_PATHS = [
  '_expo/static/js/web/[id]-1a.js',
  'assets/packs/lexicon.2b.fole',
  'assets/player.3c.wasm',
];

const websiteDirectory = createTempDirectory({
  'index.html': INDEX_HTML,
  'sw.js': '',
  ...Object.fromEntries(CONTENT_HASHED_PATHS.map((path) => [path, COMPRESSIBLE_TEXT])),
});
const backend = await startTestBackend({ settings: { websiteDirectory } });
after(backend.close);

const fetchPath = (path) => fetch(`${backend.apiUrl}/${path}`);
const fetchHeader = async (path, name) => (await fetchPath(path)).headers.get(name);

test('every route is served by index.html', async () => {
  for (const path of ['', 'lesson/abc?from=path', 'no/such.screen', 'unit/%E0']) {
    assert.equal(await (await fetchPath(path)).text(), INDEX_HTML, path);
  }
});

test('the content security policy allows only same-origin scripts and requests', async () => {
  assert.match(
    await fetchHeader('path', 'Content-Security-Policy'),
    /^default-src 'none';script-src 'self' 'wasm-unsafe-eval';connect-src 'self' blob:;/,
  );
});

test('scripts, pack data and WebAssembly are compressed', async () => {
  for (const path of CONTENT_HASHED_PATHS) {
    assert.match(await fetchHeader(path, 'Content-Encoding'), /gzip|br/, path);
  }
});

test('content-hashed files are immutable', async () => {
  for (const path of CONTENT_HASHED_PATHS) {
    assert.match(await fetchHeader(path, 'Cache-Control'), /immutable/, path);
  }
});

test('index.html and the service worker are revalidated on every request', async () => {
  for (const path of ['', 'path', 'sw.js']) {
    assert.equal(await fetchHeader(path, 'Cache-Control'), 'no-cache', path);
  }
});

test('a missing file or API route gets 404 instead of index.html', async () => {
  for (const path of ['_expo/old.js', 'assets/packs/old.mp3', 'api/v2/packs', 'robots.txt']) {
    assert.equal((await fetchPath(path)).status, 404, path);
  }
});

test('without a build, the response names the build command', async (t) => {
  renameSync(websiteDirectory, `${websiteDirectory}.moved`);
  t.after(() => renameSync(`${websiteDirectory}.moved`, websiteDirectory));
  assert.match((await (await fetchPath('')).json()).message, /npm run build/);
});
