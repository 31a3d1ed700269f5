import type { IssueEventType } from '@beatline/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, ListSkeleton, type IconName } from '../../components/common';
import { DeliveryBadge } from '../../components/records/DeliveryBadge';
import { RetryBanner } from '../../components/records/RetryBanner';
import { formatDateTime } from '../../formatting/time';
import type { RequestState } from '../../services/api/RequestState';
import type { ActivityEntry } from '../../services/records/issues';
import { spacing } from '../../theme';

const EVENT_ICONS: Record<IssueEventType, IconName> = {
  assigneeChanged: 'person-outline',
  resolved: 'task-alt',
  closed: 'lock-outline',
  reopened: 'replay',
};

interface ActivityListProps {
  entries: ActivityEntry[];
  request: RequestState;
}

function describeEvent(type: IssueEventType, assigneeName: string | null): string {
  if (type !== 'assigneeChanged') {
    return `${type} this`;
  }
  return assigneeName === null ? 'removed the assignee' : `assigned this to ${assigneeName}`;
}

export function ActivityList({ entries, request }: ActivityListProps): ReactElement {
  if (request.isLoading && entries.length === 0) {
    return <ListSkeleton rowCount={1} />;
  }
  return (
    <View style={styles.list}>
      <RetryBanner title="Comments may be missing" request={request} />
      {entries.length === 0 && request.error === null && (
        <AppText color="muted">No comments yet.</AppText>
      )}
      {entries.map(entry => (
        <ActivityRow key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const time = formatDateTime(entry.at);
  const badge = entry.deliveryStatus !== 'acknowledged' && (
    <DeliveryBadge status={entry.deliveryStatus} />
  );
  if (entry.type !== 'comment') {
    return (
      <View accessible style={[styles.row, styles.event]}>
        <Icon
          name={EVENT_ICONS[entry.type]}
          size={18}
          color={entry.type === 'resolved' ? 'success' : 'muted'}
        />
        <AppText variant="caption" color="muted" style={styles.text}>
          {`${entry.authorName} ${describeEvent(entry.type, entry.assigneeName)} · ${time}`}
        </AppText>
        {badge}
      </View>
    );
  }
  return (
    <Card accessible style={styles.comment}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.text}>
          {entry.authorName}
          <AppText variant="caption" color="muted" style={styles.time}>{` · ${time}`}</AppText>
        </AppText>
        {badge}
      </View>
      <AppText selectable>{entry.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  event: { paddingHorizontal: spacing.md },
  comment: { gap: spacing.xs, padding: spacing.md },
  text: { flex: 1 },
  time: { fontWeight: '400' },
});
