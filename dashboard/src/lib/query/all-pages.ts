import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

const MAX_PAGE_SIZE = 200;

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  limit: number;
  cursor?: string;
}

export type PageFetcher<Item> = (
  page: PageQuery,
  signal?: AbortSignal,
) => Promise<{ data: ListPage<Item> }>;

export async function fetchAllPages<Item>(
  fetchPage: PageFetcher<Item>,
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    signal?.throwIfAborted();
    const { data } = await fetchPage({ limit: MAX_PAGE_SIZE, cursor }, signal);
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Every item of a list. `queryKey` is the list's generated key, which carries its tag. */
export function useAllPages<Item>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Item>,
  options: { enabled?: boolean; select?: (items: Item[]) => Item[] } = {},
): UseQueryResult<Item[]> {
  return useQuery({
    ...options,
    queryKey: [...queryKey, 'allPages'],
    queryFn: ({ signal }) => fetchAllPages(fetchPage, signal),
  });
}
