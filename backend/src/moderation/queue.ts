import type { Paged } from '@academy/contract/http';
import type { QueuedReport, ReportAction, ReportsQuery } from '@academy/contract/moderation';
import { moderatesOwnWords, moderatorIdsFor } from '../access/moderation';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { toPage } from '../db/paging';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import { queuePush } from '../outbox/pushes';
import { suspendUser } from '../people/suspension';
import type { Context } from '../platform/context';
import { conflict, found } from '../platform/refusals';
import { answerReports } from './answerReports';
import type { QueueFilter } from './evidence';
import { messageReports } from './messageReports';
import { removeMessage } from './removal';

async function visibleReports(
  ctx: Context,
  viewer: Viewer,
  query: Omit<QueueFilter, 'moderatesOwn'>,
): Promise<QueuedReport[]> {
  const filter = { ...query, moderatesOwn: await moderatesOwnWords(ctx, viewer) };
  const reports = [...(await messageReports(ctx, viewer, filter)), ...(await answerReports(ctx, viewer, filter))];
  return reports.sort((first, second) => (first.id < second.id ? 1 : -1)).slice(0, query.limit);
}

export async function listReports(ctx: Context, viewer: Viewer, query: ReportsQuery): Promise<Paged<QueuedReport>> {
  const reports = await visibleReports(ctx, viewer, { ...query, limit: query.limit + 1 });
  return toPage(reports, query.limit, (report) => [report.id]);
}

async function readReport(ctx: Context, viewer: Viewer, id: string): Promise<QueuedReport> {
  return found((await visibleReports(ctx, viewer, { id, limit: 1 }))[0], 'report');
}

async function openReportIdsOn(ctx: Context, messageId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('reports')
    .select('id')
    .where('messageId', '=', messageId)
    .where('status', '=', 'open')
    .execute();
  return idsOf(rows);
}

/** An actioned report takes the other action too, so a message can be removed and its author suspended. */
export async function decideReport(
  tx: Context,
  viewer: Viewer,
  id: string,
  action: ReportAction,
): Promise<QueuedReport> {
  const report = await readReport(tx, viewer, id);
  const status = action === 'dismiss' ? 'dismissed' : 'actioned';
  if (report.status !== 'open' && report.status !== status) {
    throw conflict('already_decided', `This report has already been ${report.status}.`);
  }
  // An answer is in the queue only once it is out of everyone's sight, so there is nothing more to remove.
  if (action === 'remove' && !report.answer) await removeMessage(tx, viewer.id, report.messageId);
  if (action === 'suspend') {
    const author = found(report.author, 'account');
    if (!author.suspended) await suspendUser(tx, viewer.id, author.id);
  }
  if (report.status === 'open') {
    const settledIds = action === 'remove' ? await openReportIdsOn(tx, report.messageId) : [id];
    if (report.answer)
      await tx.db.updateTable('childAnswers').set({ reportStatus: status }).where('id', '=', id).execute();
    else await tx.db.updateTable('reports').set({ status }).where(among('id', settledIds)).execute();
    const target = { type: 'message', id: report.messageId } as const;
    await recordAct(tx, { action: `report.${status}`, actorId: viewer.id, target, detail: { action } });
  }
  await queuePush(tx, await moderatorIdsFor(tx, report.author?.id), { topic: 'moderation' });
  return readReport(tx, viewer, id);
}
