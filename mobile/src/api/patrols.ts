import { getPatrolOptions } from '@beatline/api-client/queries';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePatrolTrail } from '../hooks/usePatrolTrail';
import { useSession } from '../hooks/useServices';
import { useSnapshot } from '../hooks/useStores';
import type { RequestState } from '../services/api/RequestState';
import type { LocalPatrol } from '../services/records/localPatrols';
import {
  listCheckpointResults,
  listPatrolRecords,
  type CheckpointResult,
  type PatrolRecord,
} from '../services/records/patrols';
import { buildPath, fetchPatrolFixes, listQueuedFixes } from '../services/replay/path';
import type { TimedFix } from '../services/rules/fixes';
import { useLocalPatrols, usePatrolRecords } from './records';

export interface PatrolDetail extends RequestState {
  patrol: PatrolRecord | null;
  checkpoints: CheckpointResult[];
}

function useLocalPatrol(patrolId: string): LocalPatrol | undefined {
  return useLocalPatrols().find(({ id }) => id === patrolId);
}

function isOnServer(local: LocalPatrol | undefined): boolean {
  return !local?.start || local.deliveryStatus === 'acknowledged';
}

export function usePatrolDetail(patrolId: string): PatrolDetail {
  const { client } = useSession();
  const knownCheckpoints = useSnapshot()?.checkpoints;
  const local = useLocalPatrol(patrolId);
  const listedPatrol = usePatrolRecords().records.find(({ id }) => id === patrolId);
  const { data, isLoading, error, refetch } = useQuery({
    ...getPatrolOptions({ client, path: { id: patrolId } }),
    enabled: isOnServer(local),
  });
  const checkpoints = useMemo(
    () => listCheckpointResults(data, local, knownCheckpoints ?? []),
    [data, local, knownCheckpoints],
  );

  const [downloadedPatrol] = data ? listPatrolRecords([data], local ? [local] : []) : [];
  return {
    patrol: downloadedPatrol ?? listedPatrol ?? null,
    checkpoints,
    isLoading,
    error,
    retryRequest: () => void refetch(),
  };
}

/** Joins the server's location points with those that are still on the phone. */
export function usePatrolPath(patrolId: string): RequestState & { path: TimedFix[] } {
  const { client, outbox } = useSession();
  const local = useLocalPatrol(patrolId);
  const trail = usePatrolTrail(patrolId);
  const { data, isLoading, error, refetch } = useQuery({
    // An upload moves points from the outbox to the server, so its end starts a new download.
    queryKey: ['patrolFixes', patrolId, local?.deliveryStatus ?? 'acknowledged'],
    queryFn: ({ signal }) => fetchPatrolFixes(client, patrolId, signal),
    placeholderData: keepPreviousData,
    enabled: isOnServer(local),
    // Thousands of points would exceed the size limit of the persisted cache's single value.
    meta: { isTransient: true },
    gcTime: 0,
  });
  const path = useMemo(() => {
    const queuedFixes = local ? listQueuedFixes(local, outbox.points.listPoints()) : [];
    return buildPath([...trail, ...queuedFixes, ...(data ?? [])]);
  }, [data, local, outbox, trail]);

  return { path, isLoading, error, retryRequest: () => void refetch() };
}
