import type { Snapshot, UserResponse } from '@beatline/api-client';
import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '../device/permissions';
import { hasUserInput } from '../services/incidents/draftRules';
import { filterByStatus, type OutboxItem } from '../services/outbox/items';
import type { DutyState } from '../stores/dutyStore';
import { useServices, useSession } from './useServices';

/** Null until the first download after sign-in. */
export function useSnapshot(): Snapshot | null {
  return useStore(useSession().snapshot.store, state => state.snapshot);
}

/** For components that are reachable only after Home has loaded. */
export function useLoadedSnapshot(): Snapshot {
  const snapshot = useSnapshot();
  if (snapshot === null) {
    throw new Error('useLoadedSnapshot was called before the first snapshot was downloaded');
  }
  return snapshot;
}

export function useUser(): UserResponse {
  const session = useSession();
  return useStore(session.snapshot.store, state => state.snapshot?.user ?? session.user);
}

export function useClockSkewMs(): number {
  return useStore(useSession().snapshot.store, state => state.clockSkewMs);
}

export function useDuty(): DutyState {
  return useStore(useSession().duty.store);
}

/** Includes acknowledged items, until the snapshot and the cached queries reflect them. */
export function useOutboxItems(): OutboxItem[] {
  return useStore(useSession().outbox.store, state => state.items);
}

/** Counts captures only. Location points are counted by `session.outbox.points.store`. */
export function useOutboxCount(status: OutboxItem['status']): number {
  return useStore(useSession().outbox.store, state => filterByStatus(state.items, status).length);
}

export function useHasSyncFailed(): boolean {
  return useStore(useSession().sync.store, state => state.error !== null);
}

export function useHasIncidentDraft(): boolean {
  return useStore(useSession().incidentDraft.store, state => hasUserInput(state.draft));
}

export function useIsOnline(): boolean {
  return useStore(useServices().device.store, state => state.isOnline);
}

export function usePermission(name: PermissionName): PermissionStatus {
  return useStore(useServices().device.store, state => state.permissions[name]);
}
