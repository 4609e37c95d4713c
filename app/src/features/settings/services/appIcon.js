import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { APP_ICONS, nativeIconName } from '../../../shared/mascot/appIcons';

let lastApplied;

export const ICON_NOTE = Platform.select({
  android: 'Choose the icon on your home screen. Fole may close while it changes.',
  default: 'Choose the icon on your home screen.',
});

/**
 * Changes the home screen's icon.
 * @returns {Promise<string | null>} Why it could not, if so.
 */
export async function applyAppIcon(id) {
  // Android turns off only the icon that launched the app, so a second change would leave two.
  if (Platform.OS === 'android' && lastApplied !== undefined && lastApplied !== getAppIconName()) {
    return 'Close Fole and open it again to change its icon once more.';
  }
  const name = id === APP_ICONS[0].id ? null : nativeIconName(id);
  try {
    await setAlternateAppIcon(name);
    lastApplied = name;
    return null;
  } catch {
    return 'This phone did not change the icon. Please try again.';
  }
}

/**
 * Settles the icon as the app opens, and returns its id. The phone has the last word, since
 * Android may close the app for a change before the choice is saved.
 */
export const restoreAppIcon = () => getAppIconName()?.toLowerCase() ?? APP_ICONS[0].id;
