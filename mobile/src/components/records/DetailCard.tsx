import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Card } from '../common';

export interface Detail {
  label: string;
  /** An empty value hides the row. */
  value: string | null | undefined;
}

export function DetailCard({ details }: { details: Detail[] }): ReactElement {
  return (
    <Card>
      {details
        .filter(detail => detail.value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="muted">{label}</AppText>
            <AppText style={styles.value}>{value}</AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1, fontWeight: '500' },
});
