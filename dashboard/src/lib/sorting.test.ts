import { expect, test } from 'vitest';

import { sortRows } from './sorting';

test.each([
  ['ascending', [-2, -1, 10, null]],
  ['descending', [10, -1, -2, null]],
] as const)('null comes last in %s order', (direction, expected) => {
  expect(sortRows([-1, null, 10, -2], row => row, direction)).toEqual(expected);
});

test('numbers inside text are sorted by value', () => {
  expect(sortRows(['Gate 10', 'gate 2'], row => row, 'ascending')).toEqual(['gate 2', 'Gate 10']);
});
