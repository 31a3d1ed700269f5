import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, Screen, ScreenHeader } from '../../components/common';
import { GroupTitle } from '../../components/records/GroupTitle';
import { ConnectionBanner } from '../../components/status/ConnectionBanner';
import { formatCount } from '../../formatting/quantities';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import { useOutboxItems } from '../../hooks/useStores';
import { collectRejectedIds, filterByStatus, isHeld } from '../../services/outbox/items';
import { spacing } from '../../theme';
import { LocationPointRows } from './LocationPointRows';
import { QueueItemRow } from './QueueItemRow';

export function SyncQueueScreen(): ReactElement {
  const { outbox, sync } = useSession();
  const items = useOutboxItems();
  const hasPoints = useStore(
    outbox.points.store,
    state => state.waitingCount + state.rejectedCount > 0,
  );
  const syncNow = useAsyncAction(() => sync.syncNow());

  const rejectedIds = collectRejectedIds(items);
  const pendingItems = filterByStatus(items, 'pending');
  const sections = [
    { key: 'rejected', title: 'Needs your attention', data: filterByStatus(items, 'rejected') },
    {
      key: 'pending',
      title: `${formatCount(pendingItems.length, 'item')} waiting to sync`,
      data: pendingItems,
    },
  ].filter(section => section.data.length > 0);

  return (
    <Screen
      footer={
        (sections.length > 0 || hasPoints) && (
          <Button
            icon="sync"
            label="Sync now"
            isLoading={syncNow.isRunning}
            onPress={syncNow.run}
          />
        )
      }
    >
      <ScreenHeader title="Sync" />
      <ConnectionBanner consequence="Your work will send by itself." />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        keyExtractor={item => item.id}
        renderSectionHeader={({ section }) => <GroupTitle title={section.title} />}
        renderItem={({ item, index, section }) => (
          <QueueItemRow
            item={item}
            isHeld={isHeld(item, rejectedIds)}
            index={index}
            rowCount={section.data.length}
          />
        )}
        ListEmptyComponent={
          hasPoints ? null : (
            <EmptyState
              icon="cloud-done"
              tone="success"
              title="Everything is synced"
              message="All your work has reached your company."
            />
          )
        }
        ListFooterComponent={LocationPointRows}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
