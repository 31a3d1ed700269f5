import { useEffect, useState } from 'react';

export const TYPING_DEBOUNCE_MS = 200;

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timerId = setTimeout(() => setDebouncedValue(value), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [value]);
  return debouncedValue;
}
