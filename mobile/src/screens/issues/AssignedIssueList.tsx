import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAssignedIssues } from '../../api/issues';
import { Card, ErrorState, ListSkeleton, ScreenScrollView } from '../../components/common';
import { GroupTitle } from '../../components/records/GroupTitle';
import { IssueRow } from '../../components/records/IssueRow';
import { NoOpenIssues } from '../../components/records/NoOpenIssues';
import { SyncBanners } from '../../components/status/SyncBanners';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSession } from '../../hooks/useServices';
import { isUnresolved } from '../../services/records/incidents';
import { spacing } from '../../theme';

export function AssignedIssueList(): ReactElement {
  const session = useSession();
  const { snapshot, error } = useStore(session.snapshot.store);
  const issues = useAssignedIssues();
  const refreshControl = useRefreshControl();

  if (snapshot === null) {
    return (
      <ScreenScrollView>
        {error === null ? (
          <ListSkeleton />
        ) : (
          <ErrorState
            title="Couldn't load your issues"
            error={error}
            onRetry={() => session.refreshData()}
          />
        )}
      </ScreenScrollView>
    );
  }

  const sections = [{ title: 'Open', data: issues.filter(isUnresolved) }];
  const resolvedIssues = issues.filter(issue => !isUnresolved(issue));
  if (resolvedIssues.length > 0) {
    sections.push({ title: 'Resolved in the last 7 days', data: resolvedIssues });
  }
  return (
    <SectionList
      sections={issues.length > 0 ? sections : []}
      keyExtractor={issue => issue.id}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListEmptyComponent={NoOpenIssues}
      ListHeaderComponent={<SyncBanners />}
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={({ section }) => <GroupTitle title={section.title} />}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? (
          <Card>
            <NoOpenIssues />
          </Card>
        ) : null
      }
      renderItem={({ item, index, section }) => (
        <IssueRow issue={item} index={index} rowCount={section.data.length} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
});
