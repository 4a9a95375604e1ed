import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The typed text once typing has paused, so that each letter is not a request. */
export function useSettledSearch(typed: string): string {
  const [settled, setSettled] = useState('');
  const search = typed.trim();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return search && settled;
}
