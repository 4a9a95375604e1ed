import type { Feedback, FeedbackQuery, FeedbackVersion } from '@academy/contract/feedback';
import type { Paged, PageQuery } from '@academy/contract/http';
import type { PointGuide } from '@academy/contract/phrases';
import type { TargetReview } from '@academy/contract/targets';
import { sql, type Selectable } from 'kysely';
import { deletesFeedback, editsFeedback, readableFeedback, readsEarlierVersions } from '../access/feedback';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { among } from '../db/queries';
import type { Tables } from '../db/tables';
import type { Context } from '../platform/context';
import { forbidden, found } from '../platform/refusals';
import { toContent } from './content';

type ListName = 'strengths' | 'focusAreas' | 'targetReviews' | 'pointGuides';

type NoteRow = Omit<Selectable<Tables['feedback']>, ListName | 'copyId' | 'copyEdits'> &
  Pick<Tables['children'], 'firstName' | 'lastInitial' | 'squadId' | 'archivedAt'> &
  Record<'displayName' | 'eventTitle' | 'eventStartAt', string | null> & { lists: string };

/** Each value that leaves the database has a cost, so a note's four JSON lists come as one. */
const COLUMNS = sql.raw(`feedback.id, "childId", "coachId", type, "eventId", feedback.title, body, stage, visibility,
  feedback.revision, "draftKey", "datedAt", "editedAt", "firstName", "lastInitial", "squadId", "archivedAt",
  "displayName", events.title as "eventTitle", events."startAt" as "eventStartAt",
  '[' || strengths || ',' || "focusAreas" || ',' || "targetReviews" || ',' || "pointGuides" || ']' as lists`);

function toNote(viewer: Viewer, row: NoteRow): Feedback {
  const [strengths, focusAreas, targetReviews, pointGuides] = JSON.parse(row.lists) as [
    string[],
    string[],
    TargetReview[],
    PointGuide[],
  ];
  // Named one by one, because V8 builds a literal with a spread in it field by field.
  return {
    id: row.id,
    childId: row.childId,
    child: { firstName: row.firstName, lastInitial: row.lastInitial },
    coachId: row.coachId,
    coachName: row.displayName,
    type: row.type,
    eventId: row.eventId,
    title: row.title,
    body: row.body,
    strengths,
    focusAreas,
    targetReviews,
    event: row.eventTitle && row.eventStartAt ? { title: row.eventTitle, startAt: row.eventStartAt } : null,
    stage: row.stage,
    pointGuides,
    // A family learns nothing of the drafting, not even how often it was saved.
    revision: row.coachId === viewer.id ? row.revision : 0,
    draftKey: (row.coachId === viewer.id && row.draftKey) || row.id,
    visibility: row.visibility,
    sharedAt: row.visibility === 'shared' ? row.datedAt : null,
    editedAt: row.editedAt,
    datedAt: row.datedAt,
    canEdit: editsFeedback(viewer, row),
    canDelete: deletesFeedback(viewer, row),
  };
}

/** Every read of a note comes through here, so none can skip the access rule. */
async function findNotes(
  ctx: Context,
  viewer: Viewer,
  filter: FeedbackQuery & { ids?: string[] },
): Promise<Feedback[]> {
  const conditions = [readableFeedback(viewer)];
  if (filter.cursor)
    conditions.push(pastCursor(filter.cursor, 'desc', { 'feedback.datedAt': 'text', 'feedback.id': 'text' }));
  if (filter.ids) conditions.push(among('feedback.id', filter.ids));
  if (filter.childId) conditions.push(sql`feedback."childId" = ${filter.childId}`);
  if (filter.type) conditions.push(sql`feedback.type = ${filter.type}`);
  const { rows } = await sql<NoteRow>`
    select ${COLUMNS} from feedback
    join children on children.id = feedback."childId"
    left join users on users.id = feedback."coachId"
    left join events on events.id = feedback."eventId"
    where ${sql.join(conditions, sql` and `)}
    order by feedback."datedAt" desc, feedback.id desc limit ${filter.limit}`.execute(ctx.db);

  return rows.map((row) => toNote(viewer, row));
}

export async function listFeedback(ctx: Context, viewer: Viewer, query: FeedbackQuery): Promise<Paged<Feedback>> {
  const notes = await findNotes(ctx, viewer, { ...query, limit: query.limit + 1 });
  return toPage(notes, query.limit, (note) => [note.datedAt, note.id]);
}

/** Those of the notes that the viewer may read, newest first. */
export function readNotes(ctx: Context, viewer: Viewer, ids: string[]): Promise<Feedback[]> {
  return findNotes(ctx, viewer, { ids, limit: ids.length });
}

export async function readFeedback(ctx: Context, viewer: Viewer, id: string): Promise<Feedback> {
  const [note] = await readNotes(ctx, viewer, [id]);
  return found(note, 'feedback');
}

export async function listVersions(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Paged<FeedbackVersion>> {
  const note = await readFeedback(ctx, viewer, id);
  if (!readsEarlierVersions(viewer)) throw forbidden('Only a club admin can read earlier versions.');
  const rows = await ctx.db
    .selectFrom('feedbackVersions')
    .selectAll()
    .where('feedbackId', '=', note.id)
    .where(pastCursor(cursor, 'desc', { replacedAt: 'text', id: 'text' }))
    .orderBy('replacedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const versions = rows.map((row) => ({ id: row.id, replacedAt: row.replacedAt, ...toContent(row) }));
  return toPage(versions, limit, (version) => [version.replacedAt, version.id]);
}
