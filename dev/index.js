import '@expo/metro-runtime';
import { addresses as bundledAddresses } from '@fole/app/addresses';
import { start } from '@fole/app/src/start';
import { localReminders } from './reminders/localReminders';
import { routes } from './routes';

// Journeys share one export, and name the servers of each run before the page loads.
const addresses = globalThis.journeyAddresses ?? bundledAddresses;

start(routes, {
  ...addresses,
  reminders: localReminders,
  billing: null,
});
