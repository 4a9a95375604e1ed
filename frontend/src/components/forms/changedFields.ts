import { hashKey } from '@tanstack/react-query';

/** What an editor sends: only the fields that were edited, so that a save keeps what someone else changed meanwhile. */
export function changedFields<Values extends object>(before: Partial<Values>, after: Values): Partial<Values> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    hashKey([value]) !== hashKey([before[name as keyof Values]]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Values>;
}
