import { object, type InferType } from 'yup';
import {
  emailAddress,
  flag,
  oneOf,
  optionalText,
  recordId,
  recordIds,
  requiredText,
  wholeNumber,
  type Instant,
} from './fields';
import { pageQuery } from './http';
import { ACCOUNT_STATUSES, childName, ROLES, type ChildProfile, type SquadLabel, type User } from './people';
import { displayName } from './preferences';

export const MAX_GUARDIANS = 6;
const MAX_COACHES = 20;

/** A search may be for a child or an email, so the app sends it here, percent-encoded, and not in the address. */
export const SEARCH_HEADER = 'x-search';

const role = oneOf('Role', ROLES);
const search = optionalText('Search', 254);
export const searchTerms = object({ search });

export const invitation = object({ email: emailAddress(), role, displayName: optionalText('Name', 80) });
export type Invitation = InferType<typeof invitation>;

export const accountChange = object({
  displayName: displayName.optional().min(1, '${path} is required.'),
  role: role.optional(),
  status: oneOf('Status', ['active', 'suspended'] as const).optional(),
});
export type AccountChange = InferType<typeof accountChange>;

export const renaming = object({ displayName });

export const accountQuery = pageQuery.shape({
  search,
  role: oneOf('Role', [...ROLES, 'staff'] as const).optional(),
  status: oneOf('Status', [...ACCOUNT_STATUSES, 'never_signed_in'] as const).optional(),
});
export type AccountQuery = InferType<typeof accountQuery>;

const childFields = {
  firstName: requiredText('First name', 40),
  lastInitial: optionalText('Last initial', 80)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.normalize().replace(/\.$/, '').toUpperCase() : value,
    )
    .matches(/^\p{L}$/u, {
      message: '${path} must be one letter. The club does not keep surnames.',
      excludeEmptyString: true,
    })
    .required(),
  birthYear: wholeNumber('Birth year', 1990, 2100),
  squadId: recordId('Squad'),
  guardianIds: recordIds('Guardians', MAX_GUARDIANS),
};

export const newChild = object({ ...childFields, guardianIds: childFields.guardianIds.default([]) });
export type NewChild = InferType<typeof newChild>;

export const childChange = object({
  firstName: childFields.firstName.optional().min(1, '${path} is required.'),
  lastInitial: childFields.lastInitial.optional().min(1, '${path} is required.'),
  birthYear: childFields.birthYear.optional(),
  squadId: childFields.squadId.optional().min(1, '${path} is required.'),
  guardianIds: childFields.guardianIds.optional(),
});
export type ChildChange = InferType<typeof childChange>;

export const childQuery = pageQuery.shape({
  search,
  squadId: recordId('Squad').optional(),
  /** Admins get the children who have left, in place of the current ones. */
  archived: flag('Archived').optional(),
});
export type ChildQuery = InferType<typeof childQuery>;

const squadFields = {
  name: requiredText('Squad name', 60),
  ageGroup: requiredText('Age group', 20),
  coachIds: recordIds('Coaches', MAX_COACHES),
};

export const newSquad = object({ ...squadFields, coachIds: squadFields.coachIds.default([]) });
export type NewSquad = InferType<typeof newSquad>;

export const squadChange = object({
  name: squadFields.name.optional().min(1, '${path} is required.'),
  ageGroup: squadFields.ageGroup.optional().min(1, '${path} is required.'),
  coachIds: squadFields.coachIds.optional(),
});
export type SquadChange = InferType<typeof squadChange>;

export const squadQuery = pageQuery.shape({ search });
export type SquadQuery = InferType<typeof squadQuery>;

export const clubDetails = object({ name: requiredText('Club name', 80), timeZone: requiredText('Time zone', 64) });

export const clubChange = object({
  name: optionalText('Club name', 80).min(1, '${path} is required.'),
  timeZone: optionalText('Time zone', 64),
});
export type ClubChange = InferType<typeof clubChange>;

export interface NamedAdult {
  id: string;
  displayName: string;
}

/** A user as admins see them. */
export interface Account extends User {
  /** Null for someone who was imported and has not been written to. */
  invitedAt: Instant | null;
  lastSignInAt: Instant | null;
  children: ChildProfile[];
  coachedSquadIds: string[];
}

export interface Child extends ChildProfile {
  /** Present once the child has left. */
  archivedAt?: Instant;
  guardianIds: string[];
  guardians: NamedAdult[];
  /** A guardian's name, for staff only, when another child in the squad would show alike. */
  toldApartBy: string | null;
}

export interface Squad extends SquadLabel {
  coachIds: string[];
  coaches: NamedAdult[];
  playerCount: number;
}

/** "Sam T.", or "Sam T. (Jo Tan)" where that alone would not say which. */
export function distinctChildName(child: Pick<Child, 'firstName' | 'lastInitial' | 'toldApartBy'>): string {
  return child.toldApartBy ? `${childName(child)} (${child.toldApartBy})` : childName(child);
}
