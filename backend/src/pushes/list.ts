import type { Paged } from '@academy/contract/http';
import type { Push, PushQuery } from '@academy/contract/pushes';
import { pushIsVisible } from '../access/pushes';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { toPush } from '../outbox/pushDelivery';
import type { Context } from '../platform/context';

export async function listPushes(ctx: Context, viewer: Viewer, query: PushQuery): Promise<Paged<Push>> {
  const direction = query.after === undefined ? 'desc' : 'asc';
  const rows = await ctx.db
    .selectFrom('pushes')
    .selectAll()
    .where((row) => pushIsVisible(row, viewer))
    .where('id', '>', query.after ?? 0)
    .where(pastCursor(query.cursor, direction, { id: 'integer' }))
    .$if(query.alertsOnly, (all) => all.where('alert', '=', 1))
    .$if(query.after !== undefined, (all) => all.where('sentBy', 'is', null))
    .orderBy('id', direction)
    .limit(query.limit + 1)
    .execute();
  const pushes = rows.map((row) => ({ ...toPush(row), sentBy: row.sentBy ?? undefined }));
  return toPage(pushes, query.limit, (push) => [push.id]);
}
