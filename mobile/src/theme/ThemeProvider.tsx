import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';

/** Holds the only subscription to the system's colour scheme, so all views switch together. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
