import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createStyleHook, radii, spacing } from '../../theme';
import { Card } from './Card';

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
}

export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { height, width }]} />;
}

/** The loading state of a group of `ListRow`s. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={40} width={40} />
          <View style={styles.lines}>
            <Skeleton height={14} width="55%" />
            <Skeleton height={12} width="80%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  block: { borderRadius: radii.control, backgroundColor: colors.border },
  list: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
