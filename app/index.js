import '@expo/metro-runtime';
import { ctx } from 'expo-router/_ctx';
import { addresses } from './addresses';
import { reminders } from './device/reminders';
import { start } from './src/start';

start(ctx, {
  ...addresses,
  reminders,
  billing: null,
});
