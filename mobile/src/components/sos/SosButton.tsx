import type { ReactElement } from 'react';
import { Animated, Pressable } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { AppText, Icon } from '../common';
import { useSosHold } from './useSosHold';

export function SosButton(): ReactElement {
  const styles = useStyles();
  const { progress, startHold, endHold, sendSos } = useSosHold();
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <Pressable
      role="button"
      aria-label="SOS"
      accessibilityHint="Hold for 2 seconds to send an emergency alert"
      accessibilityActions={[{ name: 'longpress', label: 'Send SOS' }]}
      onAccessibilityAction={sendSos}
      onPressIn={startHold}
      onPressOut={endHold}
      pressRetentionOffset={sizes.touchTarget}
      style={styles.button}
    >
      <Animated.View style={[styles.progress, { width }]} />
      <Icon name="crisis-alert" size={20} color="onFill" />
      <AppText variant="bodyStrong" color="onFill" maxFontSizeMultiplier={1.3}>
        SOS
      </AppText>
    </Pressable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.backdrop },
}));
