import { isAccurate, type TimedFix } from './fixes';
import { computeDistanceM } from './positions';

const NEIGHBOR_WINDOW_MS = 15_000;
const MAX_ACCURACY_RATIO = 2;
const MAX_SPEED_M_PER_S = 55;

/** Returns the fixes that have no neighbour in time that is more than twice as accurate. */
function selectPreciseFixes(fixes: TimedFix[]): TimedFix[] {
  const getTimestampMs = (index: number): number => fixes[index]?.timestampMs ?? Infinity;
  let startIndex = 0;
  let endIndex = 0;
  return fixes.filter(fix => {
    while (getTimestampMs(startIndex) < fix.timestampMs - NEIGHBOR_WINDOW_MS) {
      startIndex += 1;
    }
    while (getTimestampMs(endIndex) <= fix.timestampMs + NEIGHBOR_WINDOW_MS) {
      endIndex += 1;
    }
    return fixes
      .slice(startIndex, endIndex)
      .every(neighbor => fix.accuracyM <= MAX_ACCURACY_RATIO * neighbor.accuracyM);
  });
}

/** Returns the walked distance without GPS noise. `fixes` must be in time order. */
export function computePathDistanceM(fixes: TimedFix[]): number {
  const [firstFix, ...laterFixes] = selectPreciseFixes(fixes.filter(isAccurate));
  if (!firstFix) {
    return 0;
  }
  let distanceM = 0;
  let anchorFix = firstFix;
  let previousFix = firstFix;
  for (const fix of laterFixes) {
    const elapsedS = (fix.timestampMs - previousFix.timestampMs) / 1000;
    if (computeDistanceM(previousFix, fix) > MAX_SPEED_M_PER_S * elapsedS) {
      continue;
    }
    previousFix = fix;
    const stepM = computeDistanceM(anchorFix, fix);
    if (stepM > anchorFix.accuracyM + fix.accuracyM) {
      distanceM += stepM;
      anchorFix = fix;
    }
  }
  return distanceM;
}
