import type { LivePosition, LiveStaffResponse } from '@beatline/api-client';

/** In the order of the on-duty list. */
export const STAFF_STATUSES = ['sos', 'onPatrol', 'onDuty', 'noSignal'] as const;

export type StaffStatus = (typeof STAFF_STATUSES)[number];

export interface StaffMember extends LiveStaffResponse {
  status: StaffStatus;
}

/**
 * Give each of `staff` the newer of their listed and streamed positions, and a status.
 * A last fix at or before `signalCutoffMs` means no signal. `sosUserIds` have an open SOS alert.
 */
export function buildStaffMembers(
  staff: readonly LiveStaffResponse[],
  positionsByUserId: ReadonlyMap<string, LivePosition>,
  signalCutoffMs: number,
  sosUserIds: readonly string[] = [],
): StaffMember[] {
  return staff.map(member => {
    const streamedPosition = positionsByUserId.get(member.userId);
    const position =
      streamedPosition && Date.parse(streamedPosition.at) >= Date.parse(member.at)
        ? streamedPosition
        : member;
    const dutyStatus = member.patrol ? 'onPatrol' : 'onDuty';
    const status = Date.parse(position.at) <= signalCutoffMs ? 'noSignal' : dutyStatus;
    return { ...member, ...position, status: sosUserIds.includes(member.userId) ? 'sos' : status };
  });
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase();
}

/** Match a name or employee ID, ignoring letter case and accents. */
export function searchStaff(staff: StaffMember[], search: string | undefined): StaffMember[] {
  if (!search) {
    return staff;
  }
  const normalizedSearch = normalizeSearchText(search);
  return staff.filter(member =>
    normalizeSearchText(`${member.name} ${member.employeeId}`).includes(normalizedSearch),
  );
}

export function describeActivity({ status, patrol }: StaffMember): string {
  if (status === 'sos') {
    return 'Sent an SOS';
  }
  if (status === 'noSignal') {
    return 'No signal';
  }
  if (!patrol) {
    return 'On duty';
  }
  return patrol.routeName
    ? `${patrol.routeName} · ${patrol.visitedCount} of ${patrol.checkpointCount}`
    : 'On patrol';
}
