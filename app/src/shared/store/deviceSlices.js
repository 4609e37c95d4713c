import { friendsSlice } from '../sync/friendsSlice';
import { accountSlice } from './slices/account';
import { heartsSlice } from './slices/hearts';
import { ownerSlice } from './slices/owner';
import { pausedLessonsSlice } from './slices/pausedLessons';
import { settingsSlice } from './slices/settings';
import { todaySlice } from './slices/today';
import { unknownCardsSlice } from './slices/unknownCards';

/**
 * The slices that are saved on the device and never sync. A slice listed here is mounted, loaded
 * and saved. Its state must be a JSON object, whose fields are saved as they change.
 */
export const DEVICE_SLICES = [
  ownerSlice,
  accountSlice,
  settingsSlice,
  heartsSlice,
  todaySlice,
  unknownCardsSlice,
  pausedLessonsSlice,
  friendsSlice,
];
