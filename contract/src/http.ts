import { object, string, type InferType } from 'yup';
import { wholeNumber } from './fields';

export interface Paged<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorBody {
  code: string;
  message: string;
  /** The cause for each refused field, by its path in the request. */
  fields?: Record<string, string>;
}

/** The codes of failures that say nothing against the request, which may succeed if it is sent again later. */
export const PASSING_FAULTS = ['server_error', 'unavailable', 'storage_full', 'busy', 'too_many_requests'];

/** The acknowledgement of a socket event. */
export type SocketReply<Result> = { ok: true; result: Result } | ({ ok: false } & ErrorBody);

export const MAX_PAGE_SIZE = 200;

export const pageQuery = object({
  cursor: string().label('Cursor').max(400),
  limit: wholeNumber('Limit', 1, MAX_PAGE_SIZE).default(20),
});
export type PageQuery = InferType<typeof pageQuery>;

/** A write that is sent again with the same value in this header takes effect once. */
export const RETRY_KEY_HEADER = 'idempotency-key';
