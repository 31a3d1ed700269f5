import { expect, test } from 'vitest';

import { fetchAllPages, type ListPage } from './all-pages';

test('pages are fetched until there is no cursor', async () => {
  const pages: Record<string, ListPage<number>> = {
    first: { items: [1, 2], nextCursor: 'second' },
    second: { items: [3], nextCursor: null },
  };

  const items = await fetchAllPages(async ({ cursor = 'first' }) => ({ data: pages[cursor] }));

  expect(items).toEqual([1, 2, 3]);
});
