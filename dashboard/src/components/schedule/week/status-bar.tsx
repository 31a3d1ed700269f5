import type { AssignmentGroup, AssignmentStatus } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { STATUS_APPEARANCES } from './assignment-status';

const MAX_SPACED_SEGMENT_COUNT = 16;

export function StatusSegment({ status }: { status: AssignmentStatus }): ReactNode {
  return (
    <span
      className={mergeClassNames(
        'h-1.5 flex-1 rounded-xs',
        STATUS_APPEARANCES[status].segmentClasses,
      )}
    />
  );
}

export function StatusBar({ group }: { group: AssignmentGroup }): ReactNode {
  return (
    <span
      className={mergeClassNames(
        'flex h-3.5 items-center',
        group.assignments.length <= MAX_SPACED_SEGMENT_COUNT && 'gap-0.5',
      )}
    >
      {group.assignments.map(assignment => (
        <StatusSegment key={assignment.id} status={assignment.status} />
      ))}
    </span>
  );
}
