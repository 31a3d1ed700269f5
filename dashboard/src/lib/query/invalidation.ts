import type { ChangeMessage } from '@beatline/api-client';
import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** The OpenAPI tag of the routes that read one kind of record. */
export type Resource = ChangeMessage['resources'][number];

export function getQueryTags({ queryKey: [key] }: Query): string[] {
  const hasTags = typeof key === 'object' && key !== null && 'tags' in key;
  return hasTags && Array.isArray(key.tags) ? key.tags : [];
}

async function refetchTag(queryClient: QueryClient, tag: string): Promise<void> {
  const predicate = (query: Query): boolean => getQueryTags(query).includes(tag);
  // Invalidation alone reuses a first fetch in flight, whose response may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

const latestRefetchByTag = new Map<string, Promise<void>>();

/** Resolves once the queries are refetched. A later call cancels this refetch, so it is awaited too. */
export async function invalidateTag(queryClient: QueryClient, tag: string): Promise<void> {
  latestRefetchByTag.set(tag, refetchTag(queryClient, tag));
  let awaitedRefetch: Promise<void> | undefined;
  while (awaitedRefetch !== latestRefetchByTag.get(tag)) {
    awaitedRefetch = latestRefetchByTag.get(tag);
    await awaitedRefetch;
  }
}

/** A function that refetches the queries of `resources`. Await it after a mutation. */
export function useInvalidateResources(): (...resources: Resource[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    async (...resources) => {
      await Promise.all(resources.map(resource => invalidateTag(queryClient, resource)));
    },
    [queryClient],
  );
}
