// Serves the dev entry at http://localhost:8081, with the server and its stand-ins.
import { runExpo } from '@fole/app/scripts/runExpo.js';
import { isDatabaseOutage } from '@fole/server/src/config/database.js';
import { listen } from '@fole/server/src/utils/listen.js';
import { devDatabaseUrl } from './server/localDatabase.js';
import { createSchoolApp } from './server/schoolApp.js';
import { FRIENDS, seed, STUDENT } from './server/seed.js';
import { startBackend } from './server/startBackend.js';

// For a phone, DEV_HOST is this computer's address on the network.
const host = process.env.DEV_HOST ?? '127.0.0.1';
const ports = { app: 8081, api: 4000, inbox: 4001, store: 4002 };

/** Null when it cannot start. The course needs no server, so the app runs all the same. */
async function startSeededBackend() {
  const onMail = ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`);
  let backend;
  try {
    backend = await startBackend({ databaseUrl: await devDatabaseUrl(), host, ports, onMail });
    await seed(backend.context);
    return backend;
  } catch (error) {
    await backend?.close();
    const trouble = isDatabaseOutage(error)
      ? 'PostgreSQL cannot be reached'
      : 'The server did not start';
    console.warn(
      `${trouble} (${error.message || error.code}), so the course runs without sign-in.`,
    );
    return null;
  }
}

const backend = await startSeededBackend();
const school = await listen(createSchoolApp(), { host, port: 0 });
const schoolUrl = `http://${host}:${school.port}`;

console.log(`\nFole           http://localhost:${ports.app}`);
if (backend) {
  console.log(`Server         ${backend.apiUrl}/api/v1
Mail inbox     ${backend.inboxUrl}
Sandbox store  ${backend.storeUrl}
Student        ${STUDENT.email}
Friends        ${FRIENDS.map(({ email, inviteCode }) => `${email} (invite ${inviteCode})`).join(', ')}
Any address signs in: its code shows here and in the inbox.\n`);
}

try {
  await runExpo(import.meta.dirname, ['start', '--web', '--port', String(ports.app)], {
    EXPO_PUBLIC_API_URL: backend?.apiUrl,
    EXPO_PUBLIC_STORE_URL: backend?.storeUrl,
    EXPO_PUBLIC_SCHOOL_URL: schoolUrl,
    EXPO_PUBLIC_BOOKING_URL: `${schoolUrl}/booking`,
  });
} finally {
  await Promise.all([backend?.close(), school.close()]);
}
