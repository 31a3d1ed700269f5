import type { IncidentResponse, PatrolDetailResponse } from '@beatline/api-client';
import Link from 'next/link';
import { memo, type ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import { IconTile } from '@/components/ui/icon-tile';
import { ImageLightbox } from '@/components/ui/image-lightbox';
import { formatDateTime, formatShortDateTime, formatTimeWithSeconds } from '@/lib/format';
import { useTimeZone } from '@/lib/session';
import { isDelayedUpload } from '@/lib/upload-delay';

import { buildTimelineEntries, type TimelineEntry } from './timeline-entries';

interface PatrolTimelineProps {
  patrol: PatrolDetailResponse;
  incidents: IncidentResponse[] | undefined;
  onSeek: (timeMs: number) => void;
}

function TimelineRow({
  entry,
  onSeek,
}: { entry: TimelineEntry } & Pick<PatrolTimelineProps, 'onSeek'>): ReactNode {
  const timeZone = useTimeZone();
  const time = formatTimeWithSeconds(entry.at, timeZone);
  return (
    <li className="group relative flex gap-3 pb-4">
      <span className="absolute top-9 bottom-0 left-4 border-l group-last:hidden" />
      <IconTile icon={entry.icon} tone={entry.tone} className="mt-0.5 rounded-full" />
      <div className="min-w-0 flex-1 space-y-0.5 wrap-anywhere">
        <p className="font-medium">
          {entry.href ? (
            <Link href={entry.href} className="link">
              {entry.title}
            </Link>
          ) : (
            entry.title
          )}
        </p>
        <p className="text-xs text-muted">
          <button
            type="button"
            className="link"
            aria-label={`Show ${time} on the map`}
            onClick={() => onSeek(Date.parse(entry.at))}
          >
            {time}
          </button>
          {entry.detail && ` · ${entry.detail}`}
          {entry.syncedAt &&
            isDelayedUpload(entry.at, entry.syncedAt) &&
            ` · received\u00a0${formatShortDateTime(entry.syncedAt, timeZone, entry.at)}`}
        </p>
        <FlagBadges flags={entry.flags ?? []} />
      </div>
      {entry.selfieUrl && (
        <ImageLightbox
          url={entry.selfieUrl}
          label={`Selfie: ${entry.title}`}
          caption={formatDateTime(entry.at, timeZone)}
        />
      )}
    </li>
  );
}

export const PatrolTimeline = memo(function PatrolTimeline({
  patrol,
  incidents = [],
  onSeek,
}: PatrolTimelineProps): ReactNode {
  return (
    <section aria-label="Timeline">
      <h2 className="mb-3 text-base font-semibold">Timeline</h2>
      <ol>
        {buildTimelineEntries(patrol, incidents).map(entry => (
          <TimelineRow key={entry.id} entry={entry} onSeek={onSeek} />
        ))}
      </ol>
    </section>
  );
});
