import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const createdDirectories = [];
process.on('exit', () => {
  for (const directory of createdDirectories) rmSync(directory, { recursive: true, force: true });
});

/** Creates a directory with the files in `contentsByPath`. It is deleted when the process exits. */
export function createTempDirectory(contentsByPath = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'fole-'));
  createdDirectories.push(directory);
  for (const [path, contents] of Object.entries(contentsByPath)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), contents);
  }
  return directory;
}
