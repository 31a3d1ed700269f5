import { useEffect, useState } from 'react';

/** The current time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timerId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs]);
  return nowMs;
}
