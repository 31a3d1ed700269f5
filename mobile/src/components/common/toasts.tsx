import type { ReactElement } from 'react';
import { AccessibilityInfo, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyleHook, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type ToastTone = 'success' | 'warning' | 'danger';

interface ToastCardProps {
  tone: ToastTone;
  icon: IconName;
  text1?: string;
  isVisible: boolean;
}

const VISIBILITY_DURATION_MS = 3000;
const VIBRATION_DURATION_MS = 200;

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} tone="success" icon="check" />,
  warning: params => <ToastCard {...params} tone="warning" icon="warning-amber" />,
  danger: params => <ToastCard {...params} tone="danger" icon="error-outline" />,
};

/** A `success` toast also vibrates. Show it only after the capture is durable. */
export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message });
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

function ToastCard({ tone, icon, text1, isVisible }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <View role="status" style={styles.card}>
      <IconTile icon={icon} tone={tone} isRound />
      <AppText variant="bodyStrong" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginLeft: spacing.md,
    // Leaves the SOS button uncovered.
    marginRight: 112,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
