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

export async function recordAct(tx: Context, { action, actorId, target, detail = {} }: AuditedAct): Promise<void> {
  await tx.db
    .insertInto('audit')
    .values({
      at: stamp(tx),
      action,
      actorId,
      targetType: target?.type,
      targetId: target?.id,
      detail: JSON.stringify(detail),
    })
    .execute();
}
