import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountRequestRecords } from '../../api/records';
import { ListRow, Screen, ScreenHeader, ScreenScrollView } from '../../components/common';
import { useSyncNotices } from '../../components/status/useSyncNotices';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { describeRequestStatus, REQUEST_TEXTS } from './accountRequestTexts';
import { JobProfile } from './JobProfile';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactElement {
  const navigation = useRootNavigation();
  const refreshControl = useRefreshControl();
  const [syncNotice] = useSyncNotices();
  const [latestRequest] = useAccountRequestRecords().records;

  return (
    <Screen>
      <ScreenHeader title="Profile" variant="root" />
      <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <JobProfile />
        <View>
          <ListRow
            index={0}
            rowCount={3}
            icon="sync"
            tone={syncNotice?.tone}
            title="Sync"
            subtitle={syncNotice?.title}
            onPress={() => navigation.navigate('SyncQueue')}
          />
          <ListRow
            index={1}
            rowCount={3}
            icon="tune"
            title="Permissions"
            onPress={() => navigation.navigate('Permissions')}
          />
          <ListRow
            index={2}
            rowCount={3}
            icon="lock-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </View>
        <View>
          <ListRow
            index={0}
            rowCount={2}
            icon="privacy-tip"
            tone="neutral"
            title="What is collected and when"
            onPress={() => navigation.navigate('CollectedData')}
          />
          <ListRow
            index={1}
            rowCount={2}
            icon="person-off"
            tone="neutral"
            title="Request deactivation/data deletion"
            subtitle={
              latestRequest &&
              `${REQUEST_TEXTS[latestRequest.type].name} · ${describeRequestStatus(latestRequest).label}`
            }
            onPress={() => navigation.navigate('AccountRequest')}
          />
        </View>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
