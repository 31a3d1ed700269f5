import { mergePagedLists, type PagedList } from '../pagedLists';
import type { DeliveryStatus, TimedRecord } from '../records';

function buildList(
  timesMs: number[],
  boundaryMs: number | null,
  deliveryStatus: DeliveryStatus = 'acknowledged',
): PagedList<TimedRecord> {
  return {
    records: timesMs.map(timeMs => ({
      id: `record-${timeMs}`,
      at: new Date(timeMs).toISOString(),
      deliveryStatus,
    })),
    boundaryMs,
    isLoading: false,
    error: null,
    fetchNextPage: jest.fn(),
    retryRequest: jest.fn(),
  };
}

function listMergedTimes(lists: PagedList<TimedRecord>[]) {
  return mergePagedLists(lists).records.map(record => Date.parse(record.at));
}

test('complete lists are merged newest first', () => {
  expect(listMergedTimes([buildList([9, 5], null), buildList([7, 1], null)])).toEqual([9, 7, 5, 1]);
});

test("a record is withheld while another list's next page could precede it", () => {
  expect(listMergedTimes([buildList([9, 5], 5), buildList([7, 1], null)])).toEqual([9, 7, 5]);
});

test('an unsent record is never withheld', () => {
  expect(listMergedTimes([buildList([9, 5], 5), buildList([1], null, 'rejected')])).toEqual([
    9, 5, 1,
  ]);
});

test('only the list with the latest boundary fetches its next page', () => {
  const lists = [buildList([9, 5], 5), buildList([7, 1], 1)];

  mergePagedLists(lists).fetchNextPage();

  expect(lists[0].fetchNextPage).toHaveBeenCalled();
  expect(lists[1].fetchNextPage).not.toHaveBeenCalled();
});
