import type { ReactElement } from 'react';

import { CATEGORY_APPEARANCES, SEVERITY_APPEARANCES } from '../../formatting/incidents';
import { formatCount } from '../../formatting/quantities';
import { formatTime } from '../../formatting/time';
import { useRootNavigation } from '../../navigation/routes';
import type { IncidentRecord } from '../../services/records/incidents';
import { ListRow, type RowPosition } from '../common';
import { IncidentStatusBadge } from './IncidentStatusBadge';

/** One of the user's own reports, in a list that is grouped by day. */
export function IncidentRow({
  record,
  ...rowPosition
}: RowPosition & { record: IncidentRecord }): ReactElement {
  const navigation = useRootNavigation();
  const severity = SEVERITY_APPEARANCES[record.severity];
  const details = [formatTime(record.at), severity.label];
  if (record.photoUrls.length > 0) {
    details.push(formatCount(record.photoUrls.length, 'photo'));
  }
  return (
    <ListRow
      {...rowPosition}
      icon={record.isSos ? 'crisis-alert' : CATEGORY_APPEARANCES[record.category].icon}
      tone={severity.tone}
      title={record.title}
      subtitle={details.join(' · ')}
      trailing={<IncidentStatusBadge incident={record} />}
      onPress={() => navigation.navigate('IssueDetail', { issueId: record.id })}
    />
  );
}
