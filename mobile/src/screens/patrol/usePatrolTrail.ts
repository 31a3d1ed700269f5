import { useStore } from 'zustand';

import { useSession } from '../../hooks/useServices';
import type { TimedFix } from '../../services/rules/fixes';

const EMPTY_TRAIL: TimedFix[] = [];

export function usePatrolTrail(patrolId: string): TimedFix[] {
  return useStore(useSession().trail.store, trail =>
    trail.patrolId === patrolId ? trail.fixes : EMPTY_TRAIL,
  );
}
