import { useCallback, useEffect, useState } from 'react';

const DEFAULT_SPEED = 60;

export interface Playback {
  startMs: number;
  endMs: number;
  timeMs: number;
  isPlaying: boolean;
  speed: number;
  setSpeed: (speed: number) => void;
  togglePlaying: () => void;
  /** Also pauses. */
  seekTo: (timeMs: number) => void;
}

/** A clock that runs from `startMs` to `endMs`. At the end it follows `endMs` as a patrol goes on. */
export function usePlayback(startMs: number, endMs: number): Playback {
  const [cursorMs, setCursorMs] = useState(Infinity);
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const isAtEnd = cursorMs >= endMs;
  if (isAtEnd && cursorMs !== Infinity) {
    setCursorMs(Infinity);
    setIsPlaying(false);
  }

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    let previousFrameMs: number | undefined;
    let frameId = requestAnimationFrame(function advanceCursor(frameMs) {
      const elapsedMs = frameMs - (previousFrameMs ?? frameMs);
      previousFrameMs = frameMs;
      setCursorMs(current => current + elapsedMs * speed);
      frameId = requestAnimationFrame(advanceCursor);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, speed]);

  const seekTo = useCallback((timeMs: number) => {
    setIsPlaying(false);
    setCursorMs(timeMs);
  }, []);

  function togglePlaying(): void {
    if (isAtEnd) {
      setCursorMs(startMs);
    }
    setIsPlaying(!isPlaying);
  }

  const timeMs = Math.max(startMs, Math.min(cursorMs, endMs));
  return { startMs, endMs, timeMs, isPlaying, speed, setSpeed, togglePlaying, seekTo };
}
