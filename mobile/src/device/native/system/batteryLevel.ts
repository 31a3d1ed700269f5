/** `level` is a fraction from 0 to 1, or -1 when the device does not report it. */
export function convertToLevelPercent(level: number): number | null {
  return level >= 0 && level <= 1 ? Math.round(level * 100) : null;
}
