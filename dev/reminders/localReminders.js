export { reminders as localReminders } from '@fole/app/device/reminders';
