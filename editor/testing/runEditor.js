import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../src/cli.js', import.meta.url));

/** Runs the editor CLI outside the project, where it cannot load a developer's .env file. */
export const runEditor = (args, env) =>
  spawnSync(process.execPath, [CLI_PATH, ...args], {
    cwd: tmpdir(),
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
