import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';
import { useAsyncAction } from './useAsyncAction';
import { useSession } from './useServices';

/** Returns a list's pull-to-refresh control. It syncs, and reloads the snapshot and the queries. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const session = useSession();
  const { colors } = useTheme();
  const refresh = useAsyncAction(() => {
    void session.sync.syncNow();
    return session.refreshData();
  });
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      colors={[colors.info]}
      tintColor={colors.muted}
      progressBackgroundColor={colors.surface}
    />
  );
}
