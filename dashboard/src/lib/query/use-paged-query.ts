import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { ListPage, PageQuery } from './all-pages';

export const DEFAULT_PAGE_SIZE = 50;

export interface PaginationState {
  pageIndex: number;
  pageCount?: number;
  onPrevious?: () => void;
  onNext?: () => void;
}

export interface PagedRows<Row> {
  /** Undefined until the first response. */
  rows: Row[] | undefined;
  /** Whether `rows` are those of the previous page or filters. */
  isPlaceholder?: boolean;
  error?: unknown;
  onRetry?: () => void;
  pagination?: PaginationState;
}

/** One page of a server list. A change of the list's filters returns to the first page. */
export function usePagedQuery<Row, QueryError, Key extends QueryKey>(
  buildOptions: (page: PageQuery) => UseQueryOptions<ListPage<Row>, QueryError, ListPage<Row>, Key>,
  limit = DEFAULT_PAGE_SIZE,
): PagedRows<Row> {
  const filterKey = hashKey(buildOptions({ limit }).queryKey);
  const [state, setState] = useState<{ filterKey: string; cursors: string[] }>({
    filterKey,
    cursors: [],
  });
  const cursors = state.filterKey === filterKey ? state.cursors : [];
  if (state.filterKey !== filterKey) {
    setState({ filterKey, cursors });
  }

  const query = useQuery({
    ...buildOptions({ limit, cursor: cursors.at(-1) }),
    placeholderData: keepPreviousData,
  });
  const nextCursor = query.isPlaceholderData ? null : query.data?.nextCursor;
  return {
    rows: query.data?.items,
    isPlaceholder: query.isPlaceholderData,
    error: query.error,
    onRetry: () => void query.refetch(),
    pagination: {
      pageIndex: cursors.length,
      onPrevious:
        cursors.length > 0
          ? () => setState({ filterKey, cursors: cursors.slice(0, -1) })
          : undefined,
      onNext: nextCursor
        ? () => setState({ filterKey, cursors: [...cursors, nextCursor] })
        : undefined,
    },
  };
}
