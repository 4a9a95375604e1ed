export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The club's time zone as a table of offsets, which the server works out.
 * Phones need no zone database of their own, and agree with the server whatever zone they are in.
 */
export interface ClubZone {
  name: string;
  /** Minutes ahead of UTC before the first change. */
  offsetMin: number;
  /** `[epoch ms, minutes ahead of UTC from then on]`, oldest first. */
  changes: [number, number][];
}
