import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';
import { convertToPosition } from '@beatline/dev/demo';

import type { TestUser } from './company';
import { addMinutesToNow, formatLocalDate, formatLocalTime } from './time';

type Checkpoint = api.CheckpointResponse;

export interface TestSite {
  /** Northgate Terminal. Contains the gate and alerts on exit. */
  zone: api.ZoneResponse;
  /** Warehouse A, Workshop, Yard crossing and Berth 1. Only the last can require a selfie. */
  checkpoints: [Checkpoint, Checkpoint, Checkpoint, Checkpoint];
  /** Yard and quay: the four checkpoints in 45 minutes. */
  route: api.RouteResponse;
}

const FENCE_CORNERS = [
  { x: 150, y: 170 },
  { x: 1850, y: 170 },
  { x: 1850, y: 1090 },
  { x: 150, y: 1090 },
];

export async function createZone(
  { client }: TestUser,
  fields: Partial<api.ZoneCreate> = {},
): Promise<api.ZoneResponse> {
  const body: api.ZoneCreate = {
    id: randomUUID(),
    name: 'Northgate Terminal',
    kind: 'site',
    shape: 'polygon',
    polygon: FENCE_CORNERS.map(convertToPosition),
    alertOnEnter: false,
    alertOnExit: true,
    ...fields,
  };
  return (await api.createZone({ client, body })).data;
}

export async function createCheckpoint(
  { client }: TestUser,
  fields: Pick<api.CheckpointCreate, 'name' | 'lat' | 'lng'> & Partial<api.CheckpointCreate>,
): Promise<Checkpoint> {
  const body = { id: randomUUID(), radiusM: 30, selfieRequired: false, ...fields };
  return (await api.createCheckpoint({ client, body })).data;
}

export async function createSite(
  admin: TestUser,
  { hasSelfieCheckpoint = true } = {},
): Promise<TestSite> {
  const zone = await createZone(admin);
  const addCheckpoint = (
    name: string,
    x: number,
    y: number,
    selfieRequired = false,
  ): Promise<Checkpoint> =>
    createCheckpoint(admin, {
      name,
      zoneId: zone.id,
      selfieRequired,
      ...convertToPosition({ x, y }),
    });
  const checkpoints: TestSite['checkpoints'] = [
    await addCheckpoint('Warehouse A', 660, 520),
    await addCheckpoint('Workshop', 1020, 520),
    await addCheckpoint('Yard crossing', 1020, 755),
    await addCheckpoint('Berth 1', 660, 990, hasSelfieCheckpoint),
  ];
  const body = {
    id: randomUUID(),
    name: 'Yard and quay',
    siteId: zone.id,
    checkpointIds: checkpoints.map(checkpoint => checkpoint.id),
    expectedMinutes: 45,
  };
  const { data: route } = await api.createRoute({ client: admin.client, body });
  return { zone, checkpoints, route };
}

interface AssignmentOptions {
  routeId: string;
  userId: string;
  startsAt?: Date;
}

/** Creates an assignment with a two-hour window, which by default opened five minutes ago. */
export async function createAssignment(
  { client }: TestUser,
  { routeId, userId, startsAt = addMinutesToNow(-5) }: AssignmentOptions,
): Promise<api.AssignmentResponse> {
  const body = {
    id: randomUUID(),
    routeId,
    userId,
    date: formatLocalDate(startsAt),
    windowStart: formatLocalTime(startsAt),
    windowEnd: formatLocalTime(new Date(startsAt.getTime() + 2 * 3_600_000)),
  };
  return (await api.createAssignment({ client, body })).data;
}
