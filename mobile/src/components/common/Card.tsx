import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, shadows, spacing } from '../../theme';

interface CardProps extends ViewProps {
  isRaised?: boolean;
}

export function Card({ isRaised = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isRaised && styles.raised, style]} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  raised: { boxShadow: shadows.raised },
}));
