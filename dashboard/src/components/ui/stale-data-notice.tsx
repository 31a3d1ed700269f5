import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/errors';
import { useIsOffline } from '@/lib/live/use-is-offline';

import { Notice } from './notice';

interface StaleDataNoticeProps {
  /** Starts the sentence, such as "This list". */
  subject: string;
  /** The error of the last refetch, if it failed. */
  error: unknown;
  className?: string;
}

/** Hidden while offline, when ConnectionBanner gives the same warning. */
export function StaleDataNotice({ subject, error, className }: StaleDataNoticeProps): ReactNode {
  if (useIsOffline() || !error) {
    return null;
  }
  return (
    <Notice tone="warning" role="status" className={className}>
      {subject} may be out of date. {getErrorMessage(error)}
    </Notice>
  );
}
