interface Details {
  /** The name of the scene's record whose id fills the path. */
  id?: string;
  /** These two take a value, or a function of the scene and the caller. */
  query?: unknown;
  body?: unknown;
  /** Further set-up, the same for every caller. */
  given?: (scene) => Promise<unknown>;
}

/**
 * Answers are in the order of CALLERS. With seven, nobody and the suspended guardian get 401, and the rest are:
 * guardian, squadGuardian, otherGuardian, coach, otherCoach, coachGuardian, admin.
 */
export type Row = [name: string, answers: string, details?: Details];

export const ANYONE = 'ok ok ok ok ok ok ok ok ok';
export const MEMBERS = 'ok ok ok ok ok ok ok';
export const SIGNS_IN = `403 403 ${MEMBERS}`;
export const STAFF = '403 403 403 ok ok ok ok';
export const ADMIN = '403 403 403 403 403 403 ok';
export const SQUAD = 'ok ok 404 ok 404 ok ok';
export const SQUAD_STAFF = '403 403 404 ok 404 403 ok';
export const SQUAD_ADMIN = '403 403 404 403 404 403 ok';
export const CHILD = 'ok 404 404 ok 404 ok ok';
export const CHILD_ADMIN = '403 404 404 403 404 403 ok';
export const CHILD_COACH = '403 404 404 ok 404 403 403';
export const CHILD_GUARDIANS = 'ok 404 404 403 404 ok 403';
export const ACCOUNT_ADMIN = '403 404 404 404 404 404 ok';
export const BOOKING = 'ok 404 404 404 404 ok ok';
export const THREAD = 'ok 404 404 ok 404 404 ok';
export const AUTHOR = '404 404 404 ok 404 404 404';
export const CLOSED = '403 403 403 403 403 403 403 403 403';
