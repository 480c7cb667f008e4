import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS} from './tokens';

const THEMES = {
  light: {scheme: 'light', isDark: false, colors: COLORS.light},
  dark: {scheme: 'dark', isDark: true, colors: COLORS.dark},
};

const ThemeContext = createContext(THEMES.light);

/** Applies `scheme` ('light' or 'dark') to its children. Nest it for a screen that is always dark. */
export function ThemeProvider({scheme, children}) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the style sheet of the current scheme.
 * @param {(colors: typeof COLORS.light) => object} defineStyles
 */
export function createStyles(defineStyles) {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
