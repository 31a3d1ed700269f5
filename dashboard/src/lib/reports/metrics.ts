import { NO_VALUE } from '@/lib/format';

function formatDecimal(value: number): string {
  return value.toLocaleString('en-GB', { maximumFractionDigits: 1 });
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${formatDecimal(percent)}%`;
}

/** Return `value` minus `previousValue` to one decimal, or null if either is missing. */
export function computeChange(value: number | null, previousValue?: number | null): number | null {
  if (value === null || previousValue === null || previousValue === undefined) {
    return null;
  }
  return Math.round((value - previousValue) * 10) / 10;
}

export function formatChange(change: number, isPercent: boolean): string {
  if (change === 0) {
    return 'No change';
  }
  const magnitude = Math.abs(change);
  const pointUnit = magnitude === 1 ? ' pt' : ' pts';
  return `${change > 0 ? '+' : '−'}${formatDecimal(magnitude)}${isPercent ? pointUnit : ''}`;
}
