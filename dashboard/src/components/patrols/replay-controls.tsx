import { Pause, Play, StepBack, StepForward } from 'lucide-react';
import { memo, type ReactNode, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { Select } from '@/components/ui/select';
import {
  formatAccuracy,
  formatAge,
  formatNumber,
  formatTime,
  formatTimeWithSeconds,
} from '@/lib/format';
import type { ReplayFrame, ReplayPoint } from '@/lib/patrols/replay';
import type { Playback } from '@/lib/patrols/use-playback';
import { useTimeZone } from '@/lib/session';

const SPEED_OPTIONS = ['10', '30', '60', '120', '300'].map(value => ({
  value,
  label: `${value}×`,
}));

const SpeedSelect = memo(function SpeedSelect({
  speed,
  setSpeed,
}: Pick<Playback, 'speed' | 'setSpeed'>): ReactNode {
  return (
    <Select
      aria-label="Speed"
      className="w-22 font-medium"
      options={SPEED_OPTIONS}
      value={String(speed)}
      onChange={value => setSpeed(Number(value))}
    />
  );
});

interface ReplayControlsProps {
  playback: Playback;
  points: ReplayPoint[];
  frame: ReplayFrame;
}

export function ReplayControls({ playback, points, frame }: ReplayControlsProps): ReactNode {
  const timeZone = useTimeZone();
  const { startMs, endMs, timeMs, isPlaying, seekTo } = playback;
  const time = formatTimeWithSeconds(timeMs, timeZone);
  const point = points[frame.pointIndex];
  // This renders in every frame, and formatting in a time zone is slow.
  const startTime = useMemo(() => formatTime(startMs, timeZone), [startMs, timeZone]);
  const endTime = useMemo(() => formatTime(endMs, timeZone), [endMs, timeZone]);
  const fixTime = useMemo(() => formatTimeWithSeconds(point.at, timeZone), [point.at, timeZone]);
  const steps = [
    { label: 'Previous fix', icon: StepBack, target: points.findLast(({ atMs }) => atMs < timeMs) },
    { label: 'Next fix', icon: StepForward, target: points.find(({ atMs }) => atMs > timeMs) },
  ];

  return (
    <section aria-label="Replay" className="@container space-y-2">
      <div className="flex items-center gap-3 text-xs text-muted">
        {startTime}
        <input
          type="range"
          aria-label="Replay time"
          aria-valuetext={time}
          className="h-6 min-w-0 flex-1 cursor-pointer accent-primary"
          max={Math.ceil((endMs - startMs) / 1000)}
          value={Math.ceil((timeMs - startMs) / 1000)}
          onChange={event => seekTo(startMs + event.target.valueAsNumber * 1000)}
        />
        {endTime}
      </div>
      <div className="flex flex-wrap items-center gap-2">
        <Button className="w-24" onClick={playback.togglePlaying}>
          {isPlaying ? <Pause /> : <Play />}
          {isPlaying ? 'Pause' : 'Play'}
        </Button>
        {steps.map(({ label, icon: Icon, target }) => (
          <Button
            key={label}
            variant="secondary"
            size="icon"
            aria-label={label}
            title={label}
            disabled={!target}
            onClick={() => target && seekTo(target.atMs)}
          >
            <Icon />
          </Button>
        ))}
        <SpeedSelect speed={playback.speed} setSpeed={playback.setSpeed} />
        <div className="min-w-0 @max-xl:w-full @xl:flex-1 @xl:text-right">
          <p role="timer" className="text-base font-semibold">
            {time}
          </p>
          <p className="truncate text-xs text-muted">
            Fix {formatNumber(frame.pointIndex + 1)} of {formatNumber(points.length)} at {fixTime} ·{' '}
            {formatAccuracy(point.accuracyM)}
            {frame.gapMs && (
              <span className="font-medium text-warning-text">
                {' '}
                · then none for {formatAge(frame.gapMs)}
              </span>
            )}
          </p>
        </div>
      </div>
    </section>
  );
}
