import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store';
import { applyColorScheme } from './applyColorScheme';
import { darkTheme, lightTheme, ThemeContext } from './ThemeContext';

function toNavigationTheme({ dark, colors }) {
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.action } };
}

/** Follows the system's light or dark mode, unless Settings names one. */
export function ThemeProvider({ children }) {
  const choice = useSelector((state) => selectSettings(state).theme);
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  useEffect(() => {
    applyColorScheme(choice);
    setBackgroundColorAsync(theme.colors.page);
  }, [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationTheme value={navigationTheme}>{children}</NavigationTheme>
    </ThemeContext>
  );
}
