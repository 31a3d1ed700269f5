import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { TimeRange } from '../../services/replay/timeline';

const TICK_INTERVAL_MS = 50;
const SPEEDS = [30, 60, 120, 300, 10] as const;

export interface ReplayClock extends TimeRange {
  timeMs: number;
  isPlaying: boolean;
  speed: number;
  togglePlayback(): void;
  selectNextSpeed(): void;
  /** Also pauses. */
  seekToTime(timeMs: number): void;
}

/** Starts paused at `endMs`, where the whole path is drawn. */
export function useReplayClock({ startMs, endMs }: TimeRange): ReplayClock {
  const [cursorMs, setCursorMs] = useState(Infinity);
  const [isPaused, setIsPaused] = useState(true);
  const [speedIndex, setSpeedIndex] = useState(0);
  const speed = SPEEDS[speedIndex] ?? SPEEDS[0];
  const timeMs = Math.min(Math.max(cursorMs, startMs), endMs);
  const isPlaying = !isPaused && timeMs < endMs;

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) {
        return undefined;
      }
      let previousTickMs = Date.now();
      const timer = setInterval(() => {
        const elapsedMs = Date.now() - previousTickMs;
        previousTickMs += elapsedMs;
        setCursorMs(currentMs => currentMs + elapsedMs * speed);
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isPlaying, speed]),
  );

  function togglePlayback(): void {
    if (timeMs === endMs) {
      setCursorMs(startMs);
    }
    setIsPaused(isPlaying);
  }

  function seekToTime(targetMs: number): void {
    setIsPaused(true);
    setCursorMs(targetMs);
  }

  function selectNextSpeed(): void {
    setSpeedIndex((speedIndex + 1) % SPEEDS.length);
  }

  return { startMs, endMs, timeMs, isPlaying, speed, togglePlayback, seekToTime, selectNextSpeed };
}
