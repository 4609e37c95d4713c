import { Appearance } from 'react-native';

/** Makes the keyboard and the system's pickers match the theme chosen in Settings. */
export function applyColorScheme(choice) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
