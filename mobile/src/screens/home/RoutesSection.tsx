import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  EmptyState,
  SectionHeader,
  showToast,
} from '../../components/common';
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

  function openAssignment({ id, patrolId }: Assignment): void {
    if (patrolId === patrol?.id) {
      navigation.navigate('ActivePatrol');
    } else if (patrolId !== null) {
      navigation.navigate('PatrolDetail', { patrolId });
    } else if (shift === null) {
      showToast('warning', 'Check in to start this round');
    } else if (patrol !== null) {
      showToast('warning', 'End your patrol to start this round');
    } else {
      navigation.navigate('PatrolStartSelfie', { assignmentId: id });
    }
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
            message="Your assigned rounds show up here."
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
          onPress={() => openAssignment(assignment)}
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
