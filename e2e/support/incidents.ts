import { randomUUID } from 'node:crypto';

import { createIncident, type IncidentCreate, type IncidentResponse } from '@beatline/api-client';

import type { TestUser } from './company';
import { POSITIONS } from './positions';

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
