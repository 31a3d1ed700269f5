import { type ReactNode, useEffect, useRef } from 'react';

import type { PagedRows } from '@/lib/query/use-paged-query';

import { Card } from './card';
import { ListPlaceholder } from './list-placeholder';
import { Pagination } from './pagination';
import { StaleDataNotice } from './stale-data-notice';
import { Table, type TableProps } from './table';

export type { Column } from './table';

export interface DataTableProps<Row> extends Omit<TableProps<Row>, 'rows'>, PagedRows<Row> {
  emptyState: ReactNode;
}

/** One page of rows, with the loading, empty and error states. */
export function DataTable<Row>({
  rows,
  isPlaceholder,
  error,
  onRetry,
  pagination,
  emptyState,
  ...tableProps
}: DataTableProps<Row>): ReactNode {
  const cardRef = useRef<HTMLDivElement>(null);
  const pageIndex = pagination?.pageIndex ?? 0;
  const previousPageIndex = useRef(pageIndex);
  useEffect(() => {
    if (previousPageIndex.current !== pageIndex) {
      previousPageIndex.current = pageIndex;
      cardRef.current?.querySelector('thead')?.scrollIntoView({ block: 'nearest' });
    }
  }, [pageIndex]);

  if (!rows) {
    return (
      <Card className="p-0">
        <ListPlaceholder error={error} onRetry={onRetry} />
      </Card>
    );
  }
  return (
    <Card
      ref={cardRef}
      aria-busy={isPlaceholder}
      className="overflow-hidden p-0 transition-opacity aria-busy:opacity-60"
    >
      <StaleDataNotice subject="This list" error={error} className="rounded-none px-4" />
      {rows.length > 0 ? <Table rows={rows} {...tableProps} /> : emptyState}
      {pagination && <Pagination {...pagination} />}
    </Card>
  );
}
