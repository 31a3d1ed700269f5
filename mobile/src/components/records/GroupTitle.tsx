import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../common';

export function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="bodyStrong" color="muted" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
