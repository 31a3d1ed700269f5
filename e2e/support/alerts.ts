import { randomUUID } from 'node:crypto';

import { createIncident } from '@beatline/api-client';

import { sendLocationPoints } from './captures';
import type { TestUser } from './company';
import { POSITIONS } from './positions';

/** Sends the two fixes that raise an exit alert for a user who is checked in. */
export async function leaveSite(user: TestUser): Promise<void> {
  const fix = { position: POSITIONS.outside300M };
  await sendLocationPoints(user, [fix, fix]);
}

export async function sendSos({ client }: TestUser): Promise<void> {
  await createIncident({
    client,
    body: {
      id: randomUUID(),
      isSos: true,
      category: 'safety',
      severity: 'critical',
      title: 'SOS',
      description: '',
      createdAt: new Date().toISOString(),
      ...POSITIONS.gate,
    },
  });
}
