import type { AttendanceResponse } from '@beatline/api-client';
import type { ReactNode } from 'react';

export function ZoneStatus({ record }: { record: AttendanceResponse }): ReactNode {
  return record.insideZone ? (
    'Inside the site'
  ) : (
    <span className="font-medium text-warning-text">Outside the site</span>
  );
}
