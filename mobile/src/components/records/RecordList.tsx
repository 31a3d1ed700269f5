import type { ComponentType, ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { PagedList } from '../../services/records/pagedLists';
import type { TimedRecord } from '../../services/records/records';
import { spacing } from '../../theme';
import { Button, ErrorState, ListSkeleton, type RowPosition } from '../common';
import { groupByDay } from './groupByDay';
import { GroupTitle } from './GroupTitle';
import { RetryBanner } from './RetryBanner';

interface RecordListProps<Item> {
  list: PagedList<Item>;
  RowComponent: ComponentType<RowPosition & { record: Item }>;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A paged, virtualised list of records, grouped by day. */
export function RecordList<Item extends TimedRecord>({
  list,
  RowComponent,
  header,
  emptyState,
}: RecordListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const isEmpty = list.records.length === 0;
  const hasNextPage = list.boundaryMs !== null;

  function renderFooter(): ReactElement | null {
    if (list.isLoading) {
      return <ListSkeleton />;
    }
    if (list.error !== null && (isEmpty || hasNextPage)) {
      const title = isEmpty ? "Couldn't load your records" : "Couldn't load older records";
      return <ErrorState title={title} error={list.error} onRetry={list.retryRequest} />;
    }
    if (hasNextPage) {
      return <Button variant="link" label="Show older" onPress={list.fetchNextPage} />;
    }
    return isEmpty ? emptyState : null;
  }

  return (
    <SectionList
      sections={groupByDay(list.records)}
      keyExtractor={record => record.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onEndReached={list.error === null ? list.fetchNextPage : undefined}
      renderSectionHeader={({ section }) => <GroupTitle title={section.title} />}
      renderItem={({ item, index, section }) => (
        <RowComponent record={item} index={index} rowCount={section.data.length} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {!isEmpty && <RetryBanner title="Showing what's on this phone" request={list} />}
        </View>
      }
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
  footer: { flexGrow: 1, paddingTop: spacing.lg },
});
