import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Returns the current time and renders again each minute, for deadlines and relative times. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
