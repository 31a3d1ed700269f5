import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, Card, EmptyState, SectionHeader } from '../../components/common';
import { AssignmentRow } from '../../components/patrol/AssignmentRow';
import { useShiftAssignments } from '../../hooks/useShiftAssignments';
import { useDuty } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import type { Assignment } from '../../stores/dutyStore';

const COLLAPSED_ROW_COUNT = 4;

export function RoutesSection(): ReactElement {
  const navigation = useRootNavigation();
  const { shift, patrol } = useDuty();
  const { assignments, nowMs } = useShiftAssignments();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_ROW_COUNT);
  const doneCount = assignments.filter(assignment => assignment.status === 'done').length;

  function getPressHandler({ id, patrolId }: Assignment): (() => void) | undefined {
    if (patrol) {
      return patrolId === patrol.id ? () => navigation.navigate('ActivePatrol') : undefined;
    }
    return shift && patrolId === null
      ? () => navigation.navigate('PatrolStartSelfie', { assignmentId: id })
      : undefined;
  }

  return (
    <View>
      <SectionHeader
        title="Today's routes"
        trailing={
          assignments.length > 0 && (
            <AppText color="muted">{`${doneCount} of ${assignments.length} done`}</AppText>
          )
        }
      />
      {assignments.length === 0 && (
        <Card>
          <EmptyState
            icon="route"
            title="No routes today"
            message="Rounds your admin assigns to you show up here."
          />
        </Card>
      )}
      {visibleAssignments.map((assignment, index) => (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          nowMs={nowMs}
          index={index}
          rowCount={visibleAssignments.length}
          onPress={getPressHandler(assignment)}
        />
      ))}
      {assignments.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? 'Show fewer' : `Show all ${assignments.length} rounds`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
