import { ArrowDown, ArrowUp } from 'lucide-react';
import { Fragment, type MouseEvent, type ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';
import type { SortOrder, SortValue } from '@/lib/sorting';

export interface Column<Row> {
  /** Unique within the table. */
  header: string;
  isHeaderHidden?: boolean;
  renderCell: (row: Row) => ReactNode;
  /** Applied to the header and the cells, for example `text-right` or `max-lg:hidden`. */
  className?: string;
  /** Makes the column sortable in a ClientDataTable. */
  getSortValue?: (row: Row) => SortValue;
}

export interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
  /** A shortcut for the mouse. One cell must hold a link or button that does the same. */
  onRowClick?: (row: Row) => void;
  /** Consecutive rows with the same label get one heading. */
  getGroupLabel?: (row: Row) => string;
  sortOrder?: SortOrder;
  onSort?: (header: string) => void;
}

function HeaderCell<Row>({
  column,
  sortOrder,
  onSort,
}: { column: Column<Row> } & Pick<TableProps<Row>, 'sortOrder' | 'onSort'>): ReactNode {
  const direction = sortOrder?.header === column.header ? sortOrder.direction : undefined;
  const Arrow = direction === 'ascending' ? ArrowUp : ArrowDown;
  return (
    <th
      scope="col"
      aria-sort={direction}
      className={mergeClassNames(
        'h-9 px-3 font-medium whitespace-nowrap first:pl-4 last:pr-4',
        column.className,
      )}
    >
      {onSort && column.getSortValue ? (
        <button
          type="button"
          className="inline-flex h-6 items-center gap-1 rounded hover:text-foreground"
          onClick={() => onSort(column.header)}
        >
          {column.header}
          {direction && <Arrow className="size-3" />}
        </button>
      ) : (
        <span className={mergeClassNames(column.isHeaderHidden && 'sr-only')}>{column.header}</span>
      )}
    </th>
  );
}

/** False for a click on a control, or one that React bubbled out of a cell's portal. */
function isPlainRowClick({ target, currentTarget }: MouseEvent): boolean {
  return (
    target instanceof Element &&
    currentTarget.contains(target) &&
    !target.closest('a, button, input, label')
  );
}

export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  onRowClick,
  getGroupLabel,
  sortOrder,
  onSort,
}: TableProps<Row>): ReactNode {
  const groupLabels = getGroupLabel ? rows.map(getGroupLabel) : [];
  return (
    <div
      role="group"
      aria-label={`${label} table`}
      tabIndex={0}
      className="relative overflow-x-auto -outline-offset-2"
    >
      <table aria-label={label} className="w-full text-left">
        <thead className="bg-background text-xs text-muted">
          <tr>
            {columns.map(column => (
              <HeaderCell
                key={column.header}
                column={column}
                sortOrder={sortOrder}
                onSort={onSort}
              />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <Fragment key={getRowKey(row)}>
              {groupLabels[index] !== groupLabels[index - 1] && (
                <tr className="border-t bg-background">
                  <th
                    scope="colgroup"
                    colSpan={columns.length}
                    className="h-9 px-4 text-xs font-semibold"
                  >
                    {groupLabels[index]}
                  </th>
                </tr>
              )}
              <tr
                className={mergeClassNames(
                  'border-t',
                  onRowClick && 'cursor-pointer hover:bg-subtle/50',
                )}
                onClick={event => isPlainRowClick(event) && onRowClick?.(row)}
              >
                {columns.map(column => (
                  <td
                    key={column.header}
                    className={mergeClassNames(
                      'h-13 max-w-64 px-3 py-1.5 first:pl-4 last:pr-4',
                      column.className,
                    )}
                  >
                    {column.renderCell(row)}
                  </td>
                ))}
              </tr>
            </Fragment>
          ))}
        </tbody>
      </table>
    </div>
  );
}
