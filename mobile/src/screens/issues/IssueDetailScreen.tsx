import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { useIssueDetail } from '../../api/issues';
import {
  Badge,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
} from '../../components/common';
import { DeliveryBadge } from '../../components/records/DeliveryBadge';
import { DeliveryBanner } from '../../components/records/DeliveryBanner';
import { RecordPlaceholderScreen } from '../../components/records/RecordPlaceholderScreen';
import { STATUS_APPEARANCES } from '../../formatting/incidents';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useUser } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { ActivityList } from './ActivityList';
import { IssueActions } from './IssueActions';
import { IssueSummary } from './IssueSummary';

export function IssueDetailScreen({ route }: RootScreenProps<'IssueDetail'>): ReactElement {
  const { issue, ...request } = useIssueDetail(route.params.issueId);
  const user = useUser();
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToLatestActivity(): void {
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  if (issue === null) {
    return <RecordPlaceholderScreen title="Issue" request={request} />;
  }
  const { deliveryStatus } = issue;
  return (
    <Screen
      footer={
        deliveryStatus !== 'rejected' && (
          <IssueActions issue={issue} onRecorded={scrollToLatestActivity} />
        )
      }
    >
      <ScreenHeader
        title={issue.assigneeId === user.id ? 'Issue' : 'Your report'}
        trailing={
          deliveryStatus === 'acknowledged' ? (
            <Badge {...STATUS_APPEARANCES[issue.status]} />
          ) : (
            <DeliveryBadge status={deliveryStatus} />
          )
        }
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
