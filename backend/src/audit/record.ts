import { insertAll } from '../db/queries';
import { stamp, type Context } from '../platform/context';

export interface AuditedAct {
  /** `noun.verb`, such as `user.suspended` or `conversation.read`. */
  action: `${string}.${string}`;
  /** Null for the operator's commands and for someone who is not signed in. */
  actorId: string | null;
  target?: {
    type: 'user' | 'child' | 'squad' | 'post' | 'feedback' | 'conversation' | 'message' | 'event';
    id: string;
  };
  /** Ids, counts and fixed words only: the log is never edited, so it cannot hold what may have to be erased. */
  detail?: Record<string, string | number | boolean | null>;
}

export function recordActs(tx: Context, acts: AuditedAct[]): Promise<void> {
  const at = stamp(tx);
  const rows = acts.map(({ action, actorId, target, detail = {} }) => ({
    at,
    action,
    actorId,
    targetType: target?.type ?? null,
    targetId: target?.id ?? null,
    detail: JSON.stringify(detail),
  }));
  return insertAll(tx.db, 'audit', rows);
}

export function recordAct(tx: Context, act: AuditedAct): Promise<void> {
  return recordActs(tx, [act]);
}
