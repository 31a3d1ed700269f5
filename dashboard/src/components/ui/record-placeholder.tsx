import { SearchX } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { getErrorCode } from '@/lib/errors';

import { Button } from './button';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

const INVALID_ID_ERROR_CODES = ['not_found', 'validation_error'];

interface RecordPlaceholderProps {
  /** The kind of record, such as "Issue". */
  recordLabel: string;
  list: { label: string; href: string };
  hasId: boolean;
  error: unknown;
  onRetry: () => void;
}

/** A detail page's loading, not-found and error states. */
export function RecordPlaceholder({
  recordLabel,
  list,
  hasId,
  error,
  onRetry,
}: RecordPlaceholderProps): ReactNode {
  if (!hasId || INVALID_ID_ERROR_CODES.includes(getErrorCode(error) ?? '')) {
    return (
      <Card>
        <EmptyState
          icon={SearchX}
          title={`${recordLabel} not found`}
          description="The link may be incomplete, or belong to another company."
          action={
            <Button asChild variant="secondary">
              <Link href={list.href}>See all {list.label.toLowerCase()}</Link>
            </Button>
          }
        />
      </Card>
    );
  }
  if (error) {
    return (
      <Card>
        <ErrorState error={error} onRetry={onRetry} />
      </Card>
    );
  }
  return (
    <div className="grid items-start gap-4 lg:grid-cols-[3fr_2fr]">
      <Card className="px-0">
        <ListSkeleton />
      </Card>
      <Card className="px-0">
        <ListSkeleton rowCount={4} />
      </Card>
    </div>
  );
}
