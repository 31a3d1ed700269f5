export type SortValue = string | number | null;

export interface SortOrder {
  /** The header of the sorted column. */
  header: string;
  direction: 'ascending' | 'descending';
}

/** Orders "Gate 2" before "Gate 10". */
const compareText = new Intl.Collator('en', { numeric: true }).compare;

/** Return a sorted copy of `rows`. Null values come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getSortValue: (row: Row) => SortValue,
  direction: SortOrder['direction'],
): Row[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return rows.toSorted((leftRow, rightRow) => {
    const left = getSortValue(leftRow);
    const right = getSortValue(rightRow);
    if (left === null || right === null) {
      return Number(left === null) - Number(right === null);
    }
    if (typeof left === 'number' && typeof right === 'number') {
      return sign * (left - right);
    }
    return sign * compareText(String(left), String(right));
  });
}

export function sortByName<Row extends { name: string }>(rows: readonly Row[]): Row[] {
  return sortRows(rows, row => row.name, 'ascending');
}
