import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, shadows, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ToastTone = 'success' | 'warning' | 'danger';

interface ToastOptions {
  /** For a screen without the SOS button, which a toast otherwise leaves uncovered. */
  isFullWidth?: boolean;
}

interface ToastCardProps {
  tone: ToastTone;
  icon: IconName;
  text1?: string;
  isVisible: boolean;
  props: ToastOptions;
}

const VISIBILITY_DURATION_MS = 3000;
const VIBRATION_DURATION_MS = 200;

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} tone="success" icon="check-circle" />,
  warning: params => <ToastCard {...params} tone="warning" icon="warning-amber" />,
  danger: params => <ToastCard {...params} tone="danger" icon="error-outline" />,
};

/** A `success` toast also vibrates. Show it only after the capture is durable. */
export function showToast(tone: ToastTone, message: string, options: ToastOptions = {}): void {
  Toast.show({ type: tone, text1: message, props: options });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone === 'success') {
    Vibration.vibrate(VIBRATION_DURATION_MS);
  }
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
      visibilityTime={VISIBILITY_DURATION_MS}
      swipeable={false}
    />
  );
}

function ToastCard({ tone, icon, text1, isVisible, props }: ToastCardProps): ReactElement | null {
  const { colors } = useTheme();
  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="status"
      style={[
        styles.card,
        !props.isFullWidth && styles.besideSosButton,
        { backgroundColor: colors[tone] },
      ]}
    >
      <Icon name={icon} size={28} color="surface" />
      <AppText
        variant="bodyStrong"
        color="surface"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {text1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginLeft: spacing.md,
    marginRight: spacing.md,
    padding: spacing.md,
    minHeight: 60,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  besideSosButton: { marginRight: 112 },
  message: { flex: 1 },
});
