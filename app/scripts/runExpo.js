import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo's tools then need no account and call no one.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo's command line in the folder `project`, and rejects if it fails. */
export async function runExpo(project, args, env = {}) {
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: project,
    env: { ...SELF_CONTAINED, ...process.env, ...env },
    stdio: 'inherit',
  });
  const stop = (signal) => expo.kill(signal);
  process.once('SIGTERM', stop);
  const [code, signal] = await once(expo, 'exit');
  process.off('SIGTERM', stop);
  if (code !== 0) throw new Error(`expo ${args[0]} ended with ${signal ?? `code ${code}`}`);
}
