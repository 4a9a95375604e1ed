import type { ErrorBody } from '@academy/contract/http';

/** An error whose message is written for the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, 'invalid', message, { [field]: message });
}

export function unauthenticated(): Refusal {
  return new Refusal(401, 'unauthenticated', 'Sign in to continue.');
}

/** For an act on a record that the caller can see. */
export function forbidden(message: string): Refusal {
  return new Refusal(403, 'forbidden', message);
}

/** For a record that is missing, and equally for one that the caller may not see. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} could not be found.`);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

/** For work that has to wait its turn, when too much is waiting already. */
export function busy(): Refusal {
  return new Refusal(503, 'busy', 'The club’s server is busy. Try again in a moment.');
}

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === null || row === undefined) throw notFound(what);
  return row;
}
