import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';
import { darkShapeColors, lightShapeColors, type ShapeColors } from './mapColors';

export interface Theme {
  colors: ThemeColors;
  shapeColors: ShapeColors;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = {
  colors: lightColors,
  shapeColors: lightShapeColors,
  isDark: false,
};
export const DARK_THEME: Theme = { colors: darkColors, shapeColors: darkShapeColors, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet for each theme. The returned hook selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
