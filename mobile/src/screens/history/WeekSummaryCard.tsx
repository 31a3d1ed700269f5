import type { WeekSummary } from '@beatline/api-client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWeekSummary } from '../../api/records';
import { AppText, Card, Skeleton, StatRow, type Stat } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import { useOutboxItems } from '../../hooks/useStores';
import type { OutboxItem } from '../../services/outbox/items';
import { spacing } from '../../theme';

const NO_VALUE = '–';
const COUNTED_KINDS: OutboxItem['kind'][] = ['checkOut', 'patrolStart', 'patrolEnd'];

function buildStats(summary: WeekSummary | null): Stat[] {
  const coveragePercent = summary?.coveragePercent ?? null;
  return [
    {
      value: summary ? `${Number((summary.durationMinutes / 60).toFixed(1))} h` : NO_VALUE,
      label: 'this week',
    },
    {
      value: summary ? String(summary.patrolCount) : NO_VALUE,
      label: summary?.patrolCount === 1 ? 'patrol' : 'patrols',
    },
    // Rounded down, so that 100% means that no checkpoint was missed.
    {
      value: coveragePercent === null ? NO_VALUE : `${Math.floor(coveragePercent)}%`,
      label: 'coverage',
    },
  ];
}

export function WeekSummaryCard(): ReactElement {
  const { data, isPending } = useWeekSummary();
  const nowMs = useNowMs(60_000);
  // An offline phone may still hold the figures of an earlier week.
  const summary = data && nowMs < Date.parse(data.endsAt) ? data : null;
  const hasPendingCaptures = useOutboxItems().some(
    item => item.status === 'pending' && COUNTED_KINDS.includes(item.kind),
  );
  return (
    <Card style={styles.card}>
      {isPending ? <Skeleton height={46} /> : <StatRow stats={buildStats(summary)} />}
      {hasPendingCaptures && (
        <AppText variant="caption" color="muted" align="center">
          Waiting items count once they sync.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
});
