import { SearchX } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getErrorCode } from '@/lib/errors';

import { DETAIL_GRID_CLASSES } from './issue-detail';

const INVALID_ID_ERROR_CODES = ['not_found', 'validation_error'];

interface IssuePlaceholderProps {
  hasId: boolean;
  error: unknown;
  onRetry: () => void;
}

/** The detail page's loading, not-found and error states. */
export function IssuePlaceholder({ hasId, error, onRetry }: IssuePlaceholderProps): ReactNode {
  if (!hasId || INVALID_ID_ERROR_CODES.includes(getErrorCode(error) ?? '')) {
    return (
      <Card>
        <EmptyState
          icon={SearchX}
          title="Issue not found"
          description="The link may be incomplete, or belong to another company."
          action={
            <Button asChild variant="secondary">
              <Link href="/issues/">See all issues</Link>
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
    <div className={DETAIL_GRID_CLASSES}>
      <Card className="px-0">
        <ListSkeleton />
      </Card>
      <Card className="px-0">
        <ListSkeleton rowCount={4} />
      </Card>
    </div>
  );
}
