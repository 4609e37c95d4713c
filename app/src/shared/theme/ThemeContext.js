import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';

export const lightTheme = { dark: false, colors: lightColors };
export const darkTheme = { dark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that returns the style sheet for the current theme, built once for each. */
export function makeStyles(describe) {
  const sheets = new Map();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
