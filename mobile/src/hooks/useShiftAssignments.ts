import { selectShiftAssignments } from '../services/duty/assignments';
import type { Assignment } from '../stores/dutyStore';
import { useNowMs } from './useNowMs';
import { useDuty, useLoadedSnapshot } from './useStores';

export function useShiftAssignments(): { assignments: Assignment[]; nowMs: number } {
  const { shift, assignments } = useDuty();
  const { maxShiftHours } = useLoadedSnapshot().settings;
  const nowMs = useNowMs(15_000);
  return {
    assignments: selectShiftAssignments(assignments, { shift, maxShiftHours, nowMs }),
    nowMs,
  };
}
