import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedValue<Value>(
  value: Value,
  delayMs = DEBOUNCE_DELAY_MS,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (Object.is(value, debouncedValue)) return undefined;
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);
  return debouncedValue;
}
