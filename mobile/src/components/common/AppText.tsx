import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
