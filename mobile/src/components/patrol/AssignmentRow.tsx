import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCount } from '../../formatting/quantities';
import { formatDateTime, formatTime } from '../../formatting/time';
import { getAssignmentPhase, type AssignmentPhase } from '../../services/duty/assignments';
import type { Assignment } from '../../stores/dutyStore';
import type { Tone } from '../../theme';
import { Badge, ListRow, type IconName, type RowPosition } from '../common';

/** In a narrower window, the times and the progress do not fit on one line. */
const SINGLE_LINE_MIN_WINDOW_WIDTH = 375;
const PHASE_APPEARANCES: Record<AssignmentPhase, { label: string; tone: Tone; icon: IconName }> = {
  inProgress: { label: 'In progress', tone: 'info', icon: 'directions-walk' },
  due: { label: 'Due now', tone: 'info', icon: 'route' },
  later: { label: 'Later', tone: 'neutral', icon: 'schedule' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close' },
  done: { label: 'Done', tone: 'success', icon: 'check' },
};

interface AssignmentRowProps extends RowPosition {
  assignment: Assignment;
  nowMs: number;
  onPress?(): void;
}

export function AssignmentRow({
  assignment,
  nowMs,
  ...rowProps
}: AssignmentRowProps): ReactElement {
  const { route, startsAt, endsAt, visitedCount } = assignment;
  const { label, tone, icon } = PHASE_APPEARANCES[getAssignmentPhase(assignment, nowMs)];
  const checkpointCount = route.checkpointIds.length;
  const progress =
    visitedCount === null
      ? formatCount(checkpointCount, 'checkpoint')
      : `${visitedCount} of ${checkpointCount} visited`;
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = isToday(startsAt) && width / fontScale >= SINGLE_LINE_MIN_WINDOW_WIDTH;
  const timeRange = `${formatDateTime(startsAt)}–${formatTime(endsAt)}`;

  return (
    <ListRow
      {...rowProps}
      icon={icon}
      tone={tone}
      title={route.name}
      subtitle={[timeRange, progress].join(isSingleLine ? ' · ' : '\n')}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}
