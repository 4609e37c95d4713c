import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { darkTheme, lightTheme, ThemeContext } from '../../../shared/theme/ThemeContext';

/** An error in place of the app. It needs no store, so its theme is the system's. */
export function StartFailureScreen(props) {
  useEffect(() => void hideSplash(), []);
  return (
    <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <Screen>
        <StatusView kind="error" {...props} />
      </Screen>
    </ThemeContext>
  );
}
