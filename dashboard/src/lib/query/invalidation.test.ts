import { listUsersQueryKey, listZonesQueryKey } from '@beatline/api-client/queries';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { setTimeout as resolveAfter } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { invalidateTag } from './invalidation';

test('only the queries with the tag are invalidated', async () => {
  const client = new QueryClient();
  const queryKeys = [listZonesQueryKey(), listUsersQueryKey(), ['untagged']];
  queryKeys.forEach(queryKey => client.setQueryData(queryKey, []));

  await invalidateTag(client, 'zones');

  expect(queryKeys.map(queryKey => client.getQueryState(queryKey)?.isInvalidated)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a first fetch that began before the change is replaced', async () => {
  const client = new QueryClient();
  const queryFn = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue('after the change');
  new QueryObserver(client, { queryKey: listZonesQueryKey(), queryFn }).subscribe(vi.fn());

  await invalidateTag(client, 'zones');

  expect(client.getQueryData(listZonesQueryKey())).toBe('after the change');
});

test('an invalidation that another one cancels resolves with the new data', async () => {
  const client = new QueryClient();
  const queryKey = listZonesQueryKey();
  const queryFn = (): Promise<string> => resolveAfter(50, 'after the change');
  new QueryObserver(client, { queryKey, queryFn, initialData: 'before the change' }).subscribe(
    vi.fn(),
  );
  setTimeout(() => void invalidateTag(client, 'zones'));

  await invalidateTag(client, 'zones');

  expect(client.getQueryData(queryKey)).toBe('after the change');
});
