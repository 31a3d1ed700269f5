import {
  listLocationPoints,
  type ListLocationPointsData,
  type LocationPointResponse,
} from '@beatline/api-client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAllPages } from './all-pages';

const POINT_PAGE_SIZE = 5000;

/**
 * The points that match `filters`, oldest first. They are fetched again when `version` changes.
 * The key has no tag, because a change to any other patrol would reload thousands of points.
 */
export function useLocationPoints(
  filters: ListLocationPointsData['query'],
  version: unknown,
): UseQueryResult<LocationPointResponse[]> {
  return useQuery({
    queryKey: ['locationPoints', filters, version],
    queryFn: ({ signal }) =>
      fetchAllPages(page =>
        listLocationPoints({ query: { ...filters, ...page, limit: POINT_PAGE_SIZE }, signal }),
      ),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
