import { useSearchParams } from 'next/navigation';

import { type DatePreset, type DateRange, getPresetRange, getRangeError } from '../date-range';
import { useToday } from './use-today';

/** Merge `params` into the query string. An empty or undefined value removes its parameter. */
export function setUrlParams(params: Record<string, string | undefined>): void {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(params)) {
    if (value) {
      url.searchParams.set(name, value);
    } else {
      url.searchParams.delete(name);
    }
  }
  // Next.js observes replaceState and updates useSearchParams without a navigation.
  window.history.replaceState(null, '', url);
}

export function useUrlParam(name: string): string | undefined {
  return useSearchParams().get(name) || undefined;
}

/** The parameter's value if it is that of one of `options`. */
export function useUrlOption<Value extends string>(
  name: string,
  options: readonly { value: Value }[],
): Value | undefined {
  const text = useUrlParam(name);
  return options.find(option => option.value === text)?.value;
}

/** The range in `from` and `to`, or undefined if they are missing or invalid. */
export function useOptionalUrlDateRange(): DateRange | undefined {
  const range = { from: useUrlParam('from') ?? '', to: useUrlParam('to') ?? '' };
  return getRangeError(range) ? undefined : range;
}

export function useUrlDateRange(defaultPreset: DatePreset): DateRange {
  const today = useToday();
  return useOptionalUrlDateRange() ?? getPresetRange(defaultPreset, today);
}
