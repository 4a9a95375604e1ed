import { MINUTE_MS } from '@academy/contract/time';
import { useEffect, useState } from 'react';

/** The time, to the minute, for a screen that stays open while a reminder comes due. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
