import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  /** Removes the rounded corners, for a strip below a screen's header. */
  isFullWidth?: boolean;
  onPress?(): void;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isFullWidth = false,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const style = [
    styles.banner,
    !isFullWidth && styles.rounded,
    { backgroundColor: colors.tints[tone] },
  ];
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
        <Icon name="chevron-right" color={tone} />
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  rounded: { minHeight: sizes.touchTarget, borderRadius: radii.control },
  text: { flex: 1 },
});
