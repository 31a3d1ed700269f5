import { randomUUID } from 'node:crypto';

import { createIncident, type IncidentCreate, type IncidentResponse } from '@beatline/api-client';

import { sendLocationPoints } from './captures';
import type { TestUser } from './company';
import { POSITIONS } from './positions';

/** Sends the two fixes that raise an exit alert for a user who is checked in. */
export async function leaveSite(user: TestUser): Promise<void> {
  const fix = { position: POSITIONS.outside300M };
  await sendLocationPoints(user, [fix, fix]);
}

export async function reportIncident(
  { client }: TestUser,
  overrides: Partial<IncidentCreate> = {},
): Promise<IncidentResponse> {
  const body: IncidentCreate = {
    id: randomUUID(),
    category: 'security',
    severity: 'medium',
    title: 'Cut fence',
    description: '',
    createdAt: new Date().toISOString(),
    ...POSITIONS.gate,
    ...overrides,
  };
  return (await createIncident({ client, body })).data;
}

export async function sendSos(user: TestUser): Promise<void> {
  await reportIncident(user, {
    isSos: true,
    category: 'safety',
    severity: 'critical',
    title: 'SOS',
  });
}
