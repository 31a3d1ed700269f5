import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { useIssueDetail } from '../../api/issues';
import {
  Button,
  ButtonRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
} from '../../components/common';
import { DeliveryBanner } from '../../components/records/DeliveryBanner';
import { IncidentStatusBadge } from '../../components/records/IncidentStatusBadge';
import { RecordPlaceholderScreen } from '../../components/records/RecordPlaceholderScreen';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useUser } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { isUnresolved } from '../../services/records/incidents';
import { ActivityList } from './ActivityList';
import { IssueSummary } from './IssueSummary';

export function IssueDetailScreen({
  navigation,
  route,
}: RootScreenProps<'IssueDetail'>): ReactElement {
  const { issue, ...request } = useIssueDetail(route.params.issueId);
  const user = useUser();
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);
  const isCommentingRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isCommentingRef.current) {
        isCommentingRef.current = false;
        requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
      }
    }, []),
  );

  if (issue === null) {
    return <RecordPlaceholderScreen title="Issue" request={request} />;
  }
  const { id, title, deliveryStatus } = issue;
  const isAssignee = issue.assigneeId === user.id;

  function openCommentScreen(isResolution: boolean): void {
    isCommentingRef.current = true;
    navigation.navigate('IssueComment', { issue: { id, title }, isResolution });
  }

  return (
    <Screen
      footer={
        deliveryStatus !== 'rejected' && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="chat-bubble-outline"
              label="Add comment"
              onPress={() => openCommentScreen(false)}
            />
            {isAssignee && isUnresolved(issue) && (
              <Button
                icon="task-alt"
                label="Mark resolved"
                onPress={() => openCommentScreen(true)}
              />
            )}
          </ButtonRow>
        )
      }
    >
      <ScreenHeader
        title={isAssignee ? 'Issue' : 'Your report'}
        trailing={<IncidentStatusBadge incident={issue} />}
      />
      <ScreenScrollView ref={scrollViewRef} refreshControl={refreshControl}>
        <DeliveryBanner status={deliveryStatus} />
        <IssueSummary issue={issue} />
        <View>
          <SectionHeader title="Comments" />
          <ActivityList entries={issue.activity} request={request} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
