import '@expo/metro-runtime';
import { addresses as bundledAddresses } from '@fole/app/addresses';
import { start } from '@fole/app/src/start';
import { createSandboxBilling } from './billing/sandboxBilling';
import { localReminders } from './reminders/localReminders';
import { routes } from './routes';

// Journeys share one export, and name the servers of each run before the page loads.
const { storeUrl, ...addresses } = globalThis.journeyAddresses ?? {
  ...bundledAddresses,
  storeUrl: process.env.EXPO_PUBLIC_STORE_URL,
};

start(routes, {
  ...addresses,
  reminders: localReminders,
  // A journey fetches only the files that it opens.
  prefetchesCourse: !globalThis.journeyAddresses,
  billing: storeUrl ? createSandboxBilling(storeUrl) : null,
});
