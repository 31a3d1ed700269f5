import type { AccountRequestType } from '@beatline/api-client';
import type { ReactElement } from 'react';

import { useAccountRequestRecords } from '../../api/records';
import { AppText, Screen, ScreenHeader, ScreenScrollView } from '../../components/common';
import { RetryBanner } from '../../components/records/RetryBanner';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { AccountRequestCard } from './AccountRequestCard';

const REQUEST_TYPES: AccountRequestType[] = ['deactivate', 'deleteData'];

export function AccountRequestScreen(): ReactElement {
  const requests = useAccountRequestRecords();
  const refreshControl = useRefreshControl();
  return (
    <Screen>
      <ScreenHeader title="Account requests" />
      <ScreenScrollView refreshControl={refreshControl}>
        <AppText color="muted">
          Your admin decides on each request. Nothing changes until then.
        </AppText>
        <RetryBanner title="The status may be out of date" request={requests} />
        {REQUEST_TYPES.map(type => (
          <AccountRequestCard
            key={type}
            type={type}
            latestRequest={requests.records.find(request => request.type === type)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
