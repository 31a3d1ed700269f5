import { type ReactNode, useMemo, useState } from 'react';

import { DEFAULT_PAGE_SIZE } from '@/lib/query/use-paged-query';
import { type SortOrder, sortRows } from '@/lib/sorting';

import { DataTable, type DataTableProps } from './data-table';

interface ClientDataTableProps<Row> extends Omit<
  DataTableProps<Row>,
  'pagination' | 'sortOrder' | 'onSort'
> {
  initialSortOrder?: SortOrder;
  pageSize?: number;
}

/** A DataTable that is given every row, and sorts and pages them itself. */
export function ClientDataTable<Row>({
  rows,
  initialSortOrder,
  pageSize = DEFAULT_PAGE_SIZE,
  ...props
}: ClientDataTableProps<Row>): ReactNode {
  const [sortOrder, setSortOrder] = useState(initialSortOrder);
  const [requestedPageIndex, setPageIndex] = useState(0);

  const getSortValue = props.columns.find(
    column => column.header === sortOrder?.header,
  )?.getSortValue;
  const sortedRows = useMemo(
    () =>
      rows && sortOrder && getSortValue ? sortRows(rows, getSortValue, sortOrder.direction) : rows,
    [rows, sortOrder, getSortValue],
  );
  const pageCount = Math.max(1, Math.ceil((rows?.length ?? 0) / pageSize));
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);

  function toggleSortOrder(header: string): void {
    const isAscending = sortOrder?.header === header && sortOrder.direction === 'ascending';
    setSortOrder({ header, direction: isAscending ? 'descending' : 'ascending' });
    setPageIndex(0);
  }

  return (
    <DataTable
      {...props}
      rows={sortedRows?.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize)}
      sortOrder={sortOrder}
      onSort={toggleSortOrder}
      pagination={{
        pageIndex,
        pageCount,
        onPrevious: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
        onNext: pageIndex < pageCount - 1 ? () => setPageIndex(pageIndex + 1) : undefined,
      }}
    />
  );
}
