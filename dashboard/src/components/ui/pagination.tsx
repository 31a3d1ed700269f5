import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';

import type { PaginationState } from '@/lib/query/use-paged-query';

import { Button } from './button';

export function Pagination({
  pageIndex,
  pageCount,
  onPrevious,
  onNext,
}: PaginationState): ReactNode {
  if (!onPrevious && !onNext) {
    return null;
  }
  return (
    <div className="flex items-center gap-2 border-t px-4 py-2.5">
      <p aria-live="polite" className="flex-1 text-xs text-muted">
        Page {pageIndex + 1}
        {pageCount !== undefined && ` of ${pageCount}`}
      </p>
      <Button variant="secondary" size="sm" disabled={!onPrevious} onClick={onPrevious}>
        <ChevronLeft />
        Previous
      </Button>
      <Button variant="secondary" size="sm" disabled={!onNext} onClick={onNext}>
        Next
        <ChevronRight />
      </Button>
    </div>
  );
}
