import type { ReactElement } from 'react';

import type { RequestState } from '../../services/api/RequestState';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../common';

interface RecordPlaceholderScreenProps {
  title: string;
  request: RequestState;
}

/** Replaces a detail screen whose record is loading, failed to load or was discarded. */
export function RecordPlaceholderScreen({
  title,
  request,
}: RecordPlaceholderScreenProps): ReactElement {
  function renderContent(): ReactElement {
    if (request.isLoading) {
      return <ListSkeleton />;
    }
    if (request.error !== null) {
      return (
        <ErrorState
          title="Couldn't load the details"
          error={request.error}
          onRetry={request.retryRequest}
        />
      );
    }
    return (
      <EmptyState
        icon="search-off"
        title="No longer on this phone"
        message="Go back to see your latest records."
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
