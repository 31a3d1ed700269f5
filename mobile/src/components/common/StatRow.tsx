import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

interface StatRowProps {
  stats: Stat[];
}

/** Three columns on a 360-point screen fit no larger text. */
const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: 1.15 } as const;

export function StatRow({ stats }: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <AppText variant="figure" color={color} {...TEXT_PROPS}>
            {value}
          </AppText>
          <AppText variant="caption" color="muted" {...TEXT_PROPS}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function StatCard({ stats }: StatRowProps): ReactElement {
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row' },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
