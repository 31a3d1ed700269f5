import { formatTimer } from '../../formatting/time';
import { useNowMs } from '../../hooks/useNowMs';
import type { ActivePatrol } from '../../stores/dutyStore';
import type { Stat } from '../common';

export function usePatrolTimer({ startedAt, expectedMinutes }: ActivePatrol): Stat {
  const elapsedMs = useNowMs(1000) - Date.parse(startedAt);
  const value = formatTimer(elapsedMs);
  if (expectedMinutes === null) {
    return { value, label: 'elapsed' };
  }
  return elapsedMs > expectedMinutes * 60_000
    ? { value, label: `over ${expectedMinutes} min`, color: 'warning' }
    : { value, label: `of ${expectedMinutes} min` };
}
