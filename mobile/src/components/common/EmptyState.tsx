import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <View style={styles.text}>
        <AppText variant="bodyStrong" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
