import { MINUTE_MS, toInstant, type Instant } from '@rotaloom/core/rules/time';
import { useEffect, useState } from 'react';

/** The current instant, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): Instant {
  const [now, setNow] = useState(() => toInstant(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(toInstant(Date.now())), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
