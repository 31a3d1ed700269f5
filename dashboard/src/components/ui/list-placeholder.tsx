import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

const COMPACT_ROW_COUNT = 3;

interface ListPlaceholderProps {
  error: unknown;
  onRetry?: () => void;
  /** For a popover, a small dialog or a part of a panel. */
  isCompact?: boolean;
}

/** The state of a list that has no data yet: its error, or else a skeleton. */
export function ListPlaceholder({ error, onRetry, isCompact }: ListPlaceholderProps): ReactNode {
  if (error) {
    return (
      <ErrorState error={error} onRetry={onRetry} className={isCompact ? 'py-5' : undefined} />
    );
  }
  return <ListSkeleton rowCount={isCompact ? COMPACT_ROW_COUNT : undefined} />;
}
