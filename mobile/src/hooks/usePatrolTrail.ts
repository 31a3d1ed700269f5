import { useStore } from 'zustand';

import type { TimedFix } from '../services/rules/fixes';
import { useSession } from './useServices';

const EMPTY_TRAIL: TimedFix[] = [];

export function usePatrolTrail(patrolId: string): TimedFix[] {
  return useStore(useSession().trail.store, trail =>
    trail.patrolId === patrolId ? trail.fixes : EMPTY_TRAIL,
  );
}
