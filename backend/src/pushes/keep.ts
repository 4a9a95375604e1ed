import { insertAll } from '../db/queries';
import { stamp, type Context } from '../platform/context';

export interface Kept {
  userId: string;
  subjectId: string;
  childId: string;
  title: string;
  body: string;
  path: string;
}

/** Adds to the Notifications list what came by another route. No device is alerted. */
export function keepInList(tx: Context, sentBy: 'email' | 'phone', entries: Kept[]): Promise<void> {
  const common = { topic: 'events', alert: 1, sentBy, createdAt: stamp(tx), dueAt: null } as const;
  return insertAll(
    tx.db,
    'pushes',
    entries.map((entry) => ({ ...entry, ...common })),
  );
}
