import type { AssignmentGroup, UserWeek } from '@beatline/api-client';
import { ArrowLeftRight, Ban, Pencil } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog, DialogFooter } from '@/components/ui/dialog';
import { formatLocalDate } from '@/lib/format';

import { EditScheduleDialog } from '../form/edit-schedule-dialog';
import { AssignmentList, isCancellable } from './assignment-list';
import { CancelAssignmentsDialog } from './cancel-assignments-dialog';
import { ReassignDialog } from './reassign-dialog';

interface GroupDialogProps {
  week: UserWeek;
  group: AssignmentGroup;
  onClose: () => void;
}

export function GroupDialog({ week, group, onClose }: GroupDialogProps): ReactNode {
  const { assignments, scheduleId } = group;
  const [action, setAction] = useState<'cancel' | 'reassign' | 'editSchedule'>();
  const [checkedIds, setCheckedIds] = useState(
    assignments.length === 1 ? assignments.map(({ id }) => id) : [],
  );
  // A checked assignment can start while the dialog is open.
  const cancellableAssignments = assignments.filter(isCancellable);
  const selection = cancellableAssignments.filter(({ id }) => checkedIds.includes(id));
  const canReassign = selection.length > 0 && selection.every(({ status }) => status === 'pending');
  const closeAction = (): void => setAction(undefined);

  function startAction(selectedAction: 'cancel' | 'reassign'): void {
    setCheckedIds(selection.map(({ id }) => id));
    setAction(selectedAction);
  }

  if (action === 'editSchedule' && scheduleId) {
    return <EditScheduleDialog scheduleId={scheduleId} onClose={onClose} />;
  }
  if (action === 'cancel') {
    return <CancelAssignmentsDialog week={week} assignmentIds={checkedIds} onClose={closeAction} />;
  }
  if (action === 'reassign') {
    return <ReassignDialog week={week} assignmentIds={checkedIds} onClose={closeAction} />;
  }
  return (
    <Dialog
      title={group.routeName}
      description={`${week.name} · ${formatLocalDate(group.occurrenceDate, 'EEEE d MMMM yyyy')}`}
      closesOnOutsideClick
      onClose={onClose}
    >
      <div className="grid gap-3">
        <AssignmentList
          assignments={assignments}
          selectedIds={checkedIds}
          onSelectedIdsChange={setCheckedIds}
        />
        {cancellableAssignments.length > 0 && (
          <p className="text-xs text-muted">
            Select upcoming rounds to reassign or cancel, or missed rounds to cancel.
          </p>
        )}
        <DialogFooter className="empty:hidden">
          {scheduleId && (
            <Button
              variant="secondary"
              className="mr-auto"
              onClick={() => setAction('editSchedule')}
            >
              <Pencil />
              Edit schedule
            </Button>
          )}
          {cancellableAssignments.length > 0 && (
            <>
              <Button
                variant="secondary"
                disabled={selection.length === 0}
                onClick={() => startAction('cancel')}
              >
                <Ban />
                {selection.length === 1 ? 'Cancel round' : 'Cancel rounds'}
              </Button>
              <Button disabled={!canReassign} onClick={() => startAction('reassign')}>
                <ArrowLeftRight />
                Reassign
              </Button>
            </>
          )}
        </DialogFooter>
      </div>
    </Dialog>
  );
}
