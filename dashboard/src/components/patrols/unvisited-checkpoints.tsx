import type { PatrolDetailResponse } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { getVisitedIds } from '@/lib/patrols/visits';

/** The checkpoints with no valid visit, and the patrol's `endReason`. */
export function UnvisitedCheckpoints({ patrol }: { patrol: PatrolDetailResponse }): ReactNode {
  const visitedIds = getVisitedIds(patrol.visits);
  const checkpoints = patrol.checkpoints.filter(checkpoint => !visitedIds.has(checkpoint.id));
  const isActive = patrol.status === 'active';
  const title = isActive ? 'Still to visit' : 'Missed checkpoints';

  return (
    <>
      {checkpoints.length > 0 && (
        <div className="pt-2">
          <h2 className="mb-2 text-base font-semibold">{title}</h2>
          <ul aria-label={title} className="flex flex-wrap gap-1.5">
            {checkpoints.map(checkpoint => (
              <li key={checkpoint.id} className="flex max-w-full">
                <Badge tone={isActive ? 'neutral' : 'danger'} className="max-w-full">
                  <span className="truncate">
                    {patrol.checkpoints.indexOf(checkpoint) + 1}. {checkpoint.name}
                  </span>
                </Badge>
              </li>
            ))}
          </ul>
        </div>
      )}
      {patrol.endReason && (
        <figure className="rounded-control bg-subtle px-3 py-2">
          <figcaption className="text-xs text-muted">The guard&apos;s reason</figcaption>
          <blockquote className="wrap-anywhere whitespace-pre-line">{patrol.endReason}</blockquote>
        </figure>
      )}
    </>
  );
}
