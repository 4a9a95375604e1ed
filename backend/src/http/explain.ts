import type { Logger } from 'pino';
import { noteOutage } from '../platform/outages';
import { Refusal } from '../platform/refusals';

export const BODY_LIMIT_BYTES = 256 * 1024;

const FRAMEWORK_REFUSALS: Record<string, string> = {
  FST_ERR_CTP_BODY_TOO_LARGE: `The request is larger than ${BODY_LIMIT_BYTES / 1024} kB.`,
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request body is not valid JSON.',
  FST_ERR_CTP_EMPTY_JSON_BODY: 'The request body is empty, but its Content-Type says JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request body as application/json.',
};

/** Turns anything thrown while answering into words for the user, and logs what is the server's own fault. */
export function explain(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error as { statusCode?: number; code?: string };
  if (statusCode < 500) {
    const message = FRAMEWORK_REFUSALS[code] ?? 'The request could not be read.';
    return new Refusal(statusCode, statusCode === 413 ? 'too_large' : 'invalid', message);
  }
  const outage = noteOutage(error, log);
  if (outage) return outage;
  log.error({ err: error }, 'request failed');
  return new Refusal(500, 'server_error', 'Something went wrong on the club’s server. Try again.');
}
