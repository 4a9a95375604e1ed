import type { FeedbackVisibility } from '@academy/contract/feedback';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among } from '../db/queries';
import { forbidden, notFound } from '../platform/refusals';
import { ownOrCoached, seesSquad } from './people';
import { managesSquad } from './standing';
import type { Viewer } from './viewer';

interface Placed {
  squadId: string;
  archivedAt: string | null;
}

interface Authored extends Placed {
  coachId: string | null;
  visibility: FeedbackVisibility;
}

/** Admins oversee feedback, so they write none, even for a squad they are listed on. */
function writableSquadIds(viewer: Viewer): string[] {
  return viewer.role === 'coach' ? viewer.coachedSquadIds : [];
}

function inSquads(squadIds: string[]): Expression<SqlBool> {
  return sql`(${among('children.squadId', squadIds)} and children."archivedAt" is null)`;
}

/** A condition on `children`: those whose shared feedback the viewer reads. */
export function readablePlayers(viewer: Viewer): Expression<SqlBool> {
  return viewer.role === 'admin' ? ALWAYS : ownOrCoached(viewer);
}

/** A condition on `feedback` joined to `children`. A draft is its author's alone, and only while they coach the child. */
export function readableFeedback(viewer: Viewer): Expression<SqlBool> {
  const ownNote = sql`feedback."coachId" = ${viewer.id} and ${inSquads(writableSquadIds(viewer))}`;
  return sql`(${readablePlayers(viewer)} and case feedback.visibility when 'shared' then ${ALWAYS} else ${ownNote} end)`;
}

export function writesFeedbackFor(viewer: Viewer, child: Placed): boolean {
  return !child.archivedAt && writableSquadIds(viewer).includes(child.squadId);
}

export function editsFeedback(viewer: Viewer, note: Authored): boolean {
  return note.coachId === viewer.id && writesFeedbackFor(viewer, note);
}

export function deletesFeedback(viewer: Viewer, note: Authored): boolean {
  return note.visibility === 'shared' ? viewer.role === 'admin' : editsFeedback(viewer, note);
}

export function readsEarlierVersions(viewer: Viewer): boolean {
  return viewer.role === 'admin';
}

/** The sheet names every player of the squad, so being a parent in it is not enough. */
export function checkSeesSquadSheet(viewer: Viewer, squadId: string): void {
  if (!seesSquad(viewer, squadId)) throw notFound('squad');
  if (!managesSquad(viewer, squadId)) throw forbidden('Only this squad’s coaches and club admins can see that.');
}

export function keepsClubPhrases(viewer: Viewer): boolean {
  return viewer.role === 'admin';
}

export function checkChangesPhrase(viewer: Viewer, phrase: { isOwn: boolean }): void {
  if (!phrase.isOwn && !keepsClubPhrases(viewer)) throw forbidden('Only a club admin can change the club’s phrases.');
}
