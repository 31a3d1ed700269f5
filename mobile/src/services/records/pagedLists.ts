import type { RequestState } from '../api/RequestState';
import { compareNewestFirst, type TimedRecord } from './records';

export interface PagedList<Item> extends RequestState {
  /** Newest first. */
  records: Item[];
  /** The time of the oldest downloaded record while older pages exist, and otherwise null. */
  boundaryMs: number | null;
  fetchNextPage(): void;
}

/**
 * Merges separately paged lists, newest first. A downloaded record is withheld while another list's
 * next page could precede it, so that paging only appends. Unsent records are always included.
 */
export function mergePagedLists<Item extends TimedRecord>(
  lists: PagedList<Item>[],
): PagedList<Item> {
  const boundaries = lists.map(list => list.boundaryMs).filter(boundary => boundary !== null);
  const boundaryMs = boundaries.length > 0 ? Math.max(...boundaries) : null;
  const limitingLists = lists.filter(list => boundaryMs !== null && list.boundaryMs === boundaryMs);
  const failedLists = lists.filter(list => list.error !== null);

  function isIncluded({ at, deliveryStatus }: Item): boolean {
    return boundaryMs === null || Date.parse(at) >= boundaryMs || deliveryStatus !== 'acknowledged';
  }

  return {
    records: lists.flatMap(list => list.records.filter(isIncluded)).sort(compareNewestFirst),
    boundaryMs,
    isLoading: lists.some(list => list.isLoading),
    error: failedLists[0]?.error ?? null,
    fetchNextPage: () => limitingLists.forEach(list => list.fetchNextPage()),
    retryRequest: () => failedLists.forEach(list => list.retryRequest()),
  };
}
