import { startOfDay } from 'date-fns/startOfDay';

import { formatRelativeDate } from '../../formatting/time';
import type { TimedRecord } from '../../services/records/records';

interface DayGroup<Item> {
  key: string;
  title: string;
  data: Item[];
}

/** `records` must be ordered by time. Days are those of the device's time zone. */
export function groupByDay<Item extends TimedRecord>(records: Item[]): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const record of records) {
    const key = startOfDay(record.at).toISOString();
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) {
      lastGroup.data.push(record);
    } else {
      groups.push({ key, title: formatRelativeDate(record.at), data: [record] });
    }
  }
  return groups;
}
