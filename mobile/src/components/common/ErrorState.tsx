import type { ReactElement } from 'react';

import { describeError } from '../../formatting/errors';
import { isConnectionError } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const isUnreachable = isConnectionError(error);
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off' : 'error-outline'}
      tone={isUnreachable ? 'warning' : 'danger'}
      title={title}
      message={describeError(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
