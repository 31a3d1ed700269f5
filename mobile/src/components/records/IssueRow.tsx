import type { ReactElement } from 'react';

import {
  CATEGORY_APPEARANCES,
  SEVERITY_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../formatting/incidents';
import { formatCount } from '../../formatting/quantities';
import { formatRelativeDate } from '../../formatting/time';
import { useRootNavigation } from '../../navigation/routes';
import { isUnresolved } from '../../services/records/incidents';
import type { Issue } from '../../services/records/issues';
import { Badge, ListRow, type RowPosition } from '../common';

export function IssueRow({ issue, ...rowPosition }: RowPosition & { issue: Issue }): ReactElement {
  const navigation = useRootNavigation();
  const category = CATEGORY_APPEARANCES[issue.category];
  const badge = isUnresolved(issue)
    ? SEVERITY_APPEARANCES[issue.severity]
    : STATUS_APPEARANCES[issue.status];
  const commentCount = issue.activity.filter(entry => entry.type === 'comment').length;
  const detail =
    commentCount > 0 ? formatCount(commentCount, 'comment') : formatRelativeDate(issue.at);
  return (
    <ListRow
      {...rowPosition}
      icon={category.icon}
      tone={badge.tone}
      title={issue.title}
      subtitle={`${category.label} · ${detail}`}
      trailing={<Badge {...badge} />}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    />
  );
}
