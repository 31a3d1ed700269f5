import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../theme';

/** Centres `children` in the part of a `CameraLayout` between the header and the panel. */
export function CameraOverlay({ children }: PropsWithChildren): ReactElement {
  const paddingTop = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  return <View style={[styles.overlay, { paddingTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: radii.sheet + spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
