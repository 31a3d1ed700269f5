import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, radii, shadows, spacing } from '../../theme';

interface BottomPanelProps {
  /** Scrolls when it does not fit. */
  children: ReactNode;
  /** Always visible. */
  footer: ReactNode;
}

/** A sheet at the foot of a screen. It overlaps the view above it by `radii.sheet`. */
export function BottomPanel({ children, footer }: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.section}
      >
        {children}
      </ScrollView>
      <View style={styles.section}>{footer}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    maxHeight: '75%',
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}, ${shadows.sheet}`,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
