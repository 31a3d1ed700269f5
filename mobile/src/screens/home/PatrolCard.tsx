import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button } from '../../components/common';
import { CheckpointProgress } from '../../components/patrol/CheckpointProgress';
import { usePatrolTimer } from '../../components/patrol/usePatrolTimer';
import type { Position } from '../../device/location';
import { formatPatrolName } from '../../formatting/patrols';
import { formatDistance } from '../../formatting/quantities';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useRootNavigation } from '../../navigation/routes';
import { findNextCheckpoint, type RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import { computeDistanceM } from '../../services/rules/positions';
import type { ActivePatrol } from '../../stores/dutyStore';
import { spacing, useIsLargeText } from '../../theme';
import { DutyCard } from './DutyCard';

function describeNextStep(checkpoints: RouteCheckpoint[], position: Position | null): string {
  const next = findNextCheckpoint(checkpoints);
  if (next === null) {
    return checkpoints.length > 0 ? 'All checkpoints visited' : 'Your path is being recorded';
  }
  return position
    ? `Next: ${next.name} · ${formatDistance(computeDistanceM(position, next))}`
    : `Next: ${next.name}`;
}

export function PatrolCard({ patrol }: { patrol: ActivePatrol }): ReactElement {
  const navigation = useRootNavigation();
  const timer = usePatrolTimer(patrol);
  const nextStep = describeNextStep(useRouteCheckpoints(), useCurrentFix());
  const isLargeText = useIsLargeText();
  const badge = <Badge tone="info" icon="directions-walk" label="Patrol in progress" />;
  return (
    <DutyCard
      action={
        <Button
          icon="map"
          label="Open patrol"
          onPress={() => navigation.navigate('ActivePatrol')}
        />
      }
    >
      {isLargeText && badge}
      <View style={styles.row}>
        <View style={styles.route}>
          {!isLargeText && badge}
          <AppText variant="figure" numberOfLines={2}>
            {formatPatrolName(patrol)}
          </AppText>
        </View>
        <View>
          <AppText variant="display" color={timer.color} align="right">
            {timer.value}
          </AppText>
          <AppText variant="caption" color="muted" align="right" maxFontSizeMultiplier={1.3}>
            {timer.label}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="muted" style={styles.nextStep}>
        {nextStep}
      </AppText>
      <CheckpointProgress patrol={patrol} />
    </DutyCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  route: { flex: 1, gap: spacing.xs },
  nextStep: { marginBottom: spacing.sm },
});
