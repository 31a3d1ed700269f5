import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { Banner } from '../common';
import { useSyncNotices } from './useSyncNotices';

export function SyncBanners(): ReactElement[] {
  const navigation = useRootNavigation();
  return useSyncNotices().map(notice => (
    <Banner key={notice.tone} {...notice} onPress={() => navigation.navigate('SyncQueue')} />
  ));
}
