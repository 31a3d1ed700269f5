import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../../theme';

/** Sets the status bar's text colour while the enclosing screen is focused. */
export function FocusedStatusBar({
  isOnDarkBackground = false,
}: {
  isOnDarkBackground?: boolean;
}): ReactElement | null {
  const { isDark } = useTheme();
  const barStyle = isDark || isOnDarkBackground ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
