import type { ReactElement } from 'react';

import { describeError } from '../../formatting/errors';
import { useIsOnline } from '../../hooks/useStores';
import type { RequestState } from '../../services/api/RequestState';
import { Banner } from '../common';

interface RetryBannerProps {
  /** Says what the failure means for the content on screen. */
  title: string;
  request: RequestState;
}

/** Reports a failed request on a screen that still has content to show. */
export function RetryBanner({ title, request }: RetryBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (request.error === null) {
    return null;
  }
  if (!isOnline) {
    return <Banner tone="neutral" icon="cloud-off" message={`You're offline. ${title}.`} />;
  }
  return (
    <Banner
      tone="warning"
      icon="refresh"
      title={title}
      message={describeError(request.error)}
      onPress={request.retryRequest}
    />
  );
}
