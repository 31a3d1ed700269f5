import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Button, EmptyState, Screen, ScreenHeader } from '../../components/common';
import { AssignmentRow } from '../../components/patrol/AssignmentRow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useShiftAssignments } from '../../hooks/useShiftAssignments';
import type { RootScreenProps } from '../../navigation/routes';
import { getAssignmentPhase } from '../../services/duty/assignments';
import { spacing } from '../../theme';

export function PatrolStartScreen({ navigation }: RootScreenProps<'PatrolStart'>): ReactElement {
  const refreshControl = useRefreshControl();
  const { assignments, nowMs } = useShiftAssignments();
  const unusedAssignments = assignments.filter(assignment => assignment.patrolId === null);
  const hasAssignments = unusedAssignments.length > 0;
  const dueAssignments = unusedAssignments.filter(
    assignment => getAssignmentPhase(assignment, nowMs) === 'due',
  );
  const dueAssignment = dueAssignments.length === 1 ? dueAssignments[0] : undefined;

  function selectAssignment(assignmentId: string | null): void {
    navigation.navigate('PatrolStartSelfie', { assignmentId });
  }

  return (
    <Screen
      footer={
        <>
          <Button
            variant={hasAssignments ? 'secondary' : 'primary'}
            icon="directions-walk"
            label="Patrol without a route"
            onPress={() => selectAssignment(null)}
          />
          {dueAssignment && (
            <Button
              icon="route"
              label="Start the due round"
              onPress={() => selectAssignment(dueAssignment.id)}
            />
          )}
        </>
      }
    >
      <ScreenHeader title="Start patrol" />
      <FlatList
        data={unusedAssignments}
        extraData={nowMs}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasAssignments ? (
            <AppText color="muted" style={styles.prompt}>
              Which round are you walking?
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="route"
            title="No rounds to start"
            message="You can still patrol. Your path will be recorded, without checkpoints."
          />
        }
        renderItem={({ item, index }) => (
          <AssignmentRow
            assignment={item}
            nowMs={nowMs}
            index={index}
            rowCount={unusedAssignments.length}
            onPress={() => selectAssignment(item.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg },
  prompt: { marginBottom: spacing.md },
});
