import type { AttendanceResponse } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { ImageLightbox } from '@/components/ui/image-lightbox';
import { formatDateTime } from '@/lib/format';
import { useTimeZone } from '@/lib/session';

export function AttendanceSelfie({
  record,
  className,
}: {
  record: AttendanceResponse;
  className: string;
}): ReactNode {
  const label = `${record.type === 'in' ? 'Check-in' : 'Check-out'} selfie of ${record.userName}`;
  return (
    <ImageLightbox
      url={record.selfieUrl}
      label={label}
      caption={formatDateTime(record.at, useTimeZone())}
      className={className}
    />
  );
}
