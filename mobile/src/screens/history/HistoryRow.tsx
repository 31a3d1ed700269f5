import { memo, type ReactElement } from 'react';

import { ListRow, type RowPosition } from '../../components/common';
import { DeliveryBadge } from '../../components/records/DeliveryBadge';
import { IncidentRow } from '../../components/records/IncidentRow';
import { formatPatrolName } from '../../formatting/patrols';
import { useRootNavigation } from '../../navigation/routes';
import type { AttendanceRecord } from '../../services/records/attendance';
import type { IncidentRecord } from '../../services/records/incidents';
import type { PatrolRecord } from '../../services/records/patrols';
import { ATTENDANCE_APPEARANCES, describeAttendance, describePatrol } from './recordDescriptions';

export type HistoryRecord = AttendanceRecord | PatrolRecord | IncidentRecord;

function HistoryRowView({
  record,
  ...rowPosition
}: RowPosition & { record: HistoryRecord }): ReactElement {
  const navigation = useRootNavigation();
  const badge = record.deliveryStatus !== 'acknowledged' && (
    <DeliveryBadge status={record.deliveryStatus} />
  );
  switch (record.kind) {
    case 'incident':
      return <IncidentRow {...rowPosition} record={record} />;
    case 'attendance':
      return (
        <ListRow
          {...rowPosition}
          {...ATTENDANCE_APPEARANCES[record.type]}
          subtitle={describeAttendance(record)}
          trailing={badge}
          onPress={() => navigation.navigate('AttendanceDetail', { attendanceId: record.id })}
        />
      );
    case 'patrol':
      return (
        <ListRow
          {...rowPosition}
          icon="route"
          tone={record.status === 'abandoned' ? 'warning' : 'info'}
          title={formatPatrolName(record)}
          subtitle={describePatrol(record)}
          trailing={badge}
          onPress={() => navigation.navigate('PatrolDetail', { patrolId: record.id })}
        />
      );
  }
}

export const HistoryRow = memo(HistoryRowView);
