import type { AssignmentStatus } from '@beatline/api-client';
import { expect, test } from 'vitest';

import { summarizeStatuses } from './assignment-status';

test.each<[AssignmentStatus[], string]>([
  [['done', 'missed', 'inProgress', 'pending'], '1 missed'],
  [['done', 'inProgress', 'pending'], 'In progress'],
  [['done', 'pending', 'pending', 'cancelled'], '2 upcoming'],
  [['done', 'done', 'cancelled'], '2 done'],
  [['cancelled'], 'Cancelled'],
])('statuses %j are summarised as "%s"', (statuses, expectedText) => {
  const assignments = statuses.map(status => ({ status, cancellationReason: null }));

  expect(summarizeStatuses(assignments).text).toBe(expectedText);
});
