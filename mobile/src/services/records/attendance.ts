import type { AttendanceType, ShiftResponse } from '@beatline/api-client';

import type { Position } from '../../device/location';
import type { OutboxItem } from '../outbox/items';
import { mergeById, readPosition, type TimedRecord } from './records';

export interface AttendanceRecord extends TimedRecord {
  kind: 'attendance';
  type: AttendanceType;
  siteName: string;
  checkInAt: string;
  position: Position | null;
  accuracyM: number;
  selfieUrl: string | null;
  /** Null until the server has judged the position. */
  isInsideSite: boolean | null;
  isCheckOutMissing: boolean;
}

function convertShift(shift: ShiftResponse): AttendanceRecord[] {
  return [shift.checkIn, shift.checkOut]
    .filter(attendance => attendance !== null)
    .map(attendance => ({
      ...attendance,
      kind: 'attendance',
      deliveryStatus: 'acknowledged',
      siteName: shift.siteName,
      checkInAt: shift.checkInAt,
      position: readPosition(attendance),
      isInsideSite: attendance.insideZone,
      isCheckOutMissing: shift.status === 'missingCheckOut',
    }));
}

export function listAttendanceRecords(
  shifts: ShiftResponse[],
  items: OutboxItem[],
): AttendanceRecord[] {
  const localRecords = items
    .filter(item => item.kind === 'checkIn' || item.kind === 'checkOut')
    .map(({ payload, shift, status }): AttendanceRecord => ({
      ...payload,
      kind: 'attendance',
      deliveryStatus: status,
      siteName: shift.siteName,
      checkInAt: shift.checkInAt,
      position: readPosition(payload),
      isInsideSite: null,
      isCheckOutMissing: false,
    }));
  return mergeById(shifts.flatMap(convertShift), localRecords);
}
