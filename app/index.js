import '@expo/metro-runtime';
import { ctx } from 'expo-router/_ctx';
import { addresses } from './addresses';
import { reminders } from './device/reminders';
import { serviceWorker } from './device/serviceWorker';
import { start } from './src/start';

start(ctx, {
  ...addresses,
  reminders,
  serviceWorker,
  billing: null,
  prefetchesCourse: true,
});
