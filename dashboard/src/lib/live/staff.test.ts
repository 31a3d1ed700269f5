import { expect, test } from 'vitest';

import { buildLiveStaff, buildPatrolSummary } from '../testing/builders';
import { buildStaffMembers, describeActivity, searchStaff } from './staff';

const MEMBER = buildLiveStaff({
  name: 'Zoë Müller',
  employeeId: 'G-1042',
  at: '2027-01-09T10:00:00Z',
  lat: 1,
});
const PATROL = buildPatrolSummary({ routeName: 'Yard', visitedCount: 3, checkpointCount: 6 });

test.each([
  ['2027-01-09T10:00:00.500000Z', 2],
  ['2027-01-09T09:59:59Z', 1],
])('the newer of the listed position and one streamed at %s is used', (at, expectedLat) => {
  const positions = new Map([[MEMBER.userId, { ...MEMBER, at, lat: 2 }]]);

  const [member] = buildStaffMembers([MEMBER], positions, 0);

  expect(member.lat).toBe(expectedLat);
});

test.each([
  ['On duty', null, -1],
  ['Yard · 3 of 6', PATROL, -1],
  ['On patrol', buildPatrolSummary({ routeName: null }), -1],
  ['No signal', PATROL, 0],
])('the activity is described as "%s"', (expected, patrol, cutoffOffsetMs) => {
  const signalCutoffMs = Date.parse(MEMBER.at) + cutoffOffsetMs;

  const [member] = buildStaffMembers([{ ...MEMBER, patrol }], new Map(), signalCutoffMs);

  expect(describeActivity(member)).toBe(expected);
});

test.each([
  ['sos', MEMBER.userId],
  ['noSignal', 'other-user-id'],
])('a member without signal has the status %s during an SOS by %s', (expected, sosUserId) => {
  const [member] = buildStaffMembers([MEMBER], new Map(), Date.parse(MEMBER.at), [sosUserId]);

  expect(member.status).toBe(expected);
});

test.each([
  ['ZOE muller', 1],
  ['g-10', 1],
  ['Asha', 0],
])('a search for "%s" finds %d', (search, expectedCount) => {
  expect(searchStaff([{ ...MEMBER, status: 'onDuty' }], search)).toHaveLength(expectedCount);
});
