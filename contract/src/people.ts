import type { ClubZone } from './time';

export const ROLES = ['parent', 'coach', 'admin'] as const;
export type Role = (typeof ROLES)[number];

// Not taken from the address, which coaches and co-guardians must not learn.
export const UNNAMED: Record<Role, string> = { parent: 'New parent', coach: 'New coach', admin: 'New admin' };

export const ACCOUNT_STATUSES = ['invited', 'active', 'suspended'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export interface NotifyPrefs {
  feed: boolean;
  events: boolean;
  feedback: boolean;
  messages: boolean;
}

export interface User {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  status: AccountStatus;
}

export interface SquadLabel {
  id: string;
  name: string;
  ageGroup: string;
}

export interface ChildProfile {
  id: string;
  firstName: string;
  lastInitial: string;
  birthYear: number;
  squadId: string;
}

export interface ClubProfile {
  name: string;
  zone: ClubZone;
}

/** The signed-in user, with all that the app needs before it can draw a screen. */
export interface Me extends User {
  pushTokens: string[];
  reminderLeadMin: number;
  remindersEnabled: boolean;
  /** Whether a reminder that no phone holds comes by email. */
  reminderEmails: boolean;
  notifyPrefs: NotifyPrefs;
  /** The children this user is a guardian of, whatever their role. */
  children: ChildProfile[];
  /** Every squad this user has to do with: their children's and the ones they coach, or all for an admin. */
  squads: SquadLabel[];
  coachedSquadIds: string[];
  club: ClubProfile;
  /** Present while the server admits them to nothing but setting up two-step sign-in. */
  owesTwoStep?: boolean;
}

/** The only form in which a child is ever named: "Maya O." */
export function childName(child: Pick<ChildProfile, 'firstName' | 'lastInitial'>): string {
  return `${child.firstName} ${child.lastInitial}.`;
}

/** The squads a user may post to and add events for. */
export function managedSquads(me: Me): SquadLabel[] {
  return me.role === 'admin' ? me.squads : me.squads.filter((squad) => me.coachedSquadIds.includes(squad.id));
}
