import { idsOf } from '../db/rows';
import { forbidden, Refusal } from '../platform/refusals';
import type { Viewer } from './viewer';

/** Who may call a route or send a socket event. Only `signedIn` admits someone who still owes two-step sign-in. */
export type Admits = 'signedIn' | 'members' | 'staff' | 'admins';

export function admit(viewer: Viewer, admits: Admits): void {
  if (viewer.owesTwoStep && admits !== 'signedIn') {
    throw new Refusal(403, 'two_step_required', 'Set up two-step sign-in to continue.');
  }
  if (admits === 'staff' && viewer.role === 'parent') throw forbidden('Only coaches and admins can do that.');
  if (admits === 'admins' && viewer.role !== 'admin') throw forbidden('Only a club admin can do that.');
}

export function ownChildIds(viewer: Viewer): string[] {
  return idsOf(viewer.children);
}

export function isGuardianOf(viewer: Viewer, childId: string): boolean {
  return viewer.children.some((child) => child.id === childId);
}

export function coaches(viewer: Viewer, squadId: string): boolean {
  return viewer.coachedSquadIds.includes(squadId);
}

export function managesSquad(viewer: Viewer, squadId: string): boolean {
  return viewer.role === 'admin' || coaches(viewer, squadId);
}

/** The squads whose posts and events a parent or coach sees. Admins see all. */
export function followedSquadIds(viewer: Viewer): string[] {
  return [...new Set([...viewer.children.map((child) => child.squadId), ...viewer.coachedSquadIds])];
}

export function seesChild(viewer: Viewer, child: { id: string; squadId: string; archivedAt: string | null }): boolean {
  if (viewer.role === 'admin') return true;
  return !child.archivedAt && (isGuardianOf(viewer, child.id) || coaches(viewer, child.squadId));
}
