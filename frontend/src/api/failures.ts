import { PASSING_FAULTS, type ErrorBody } from '@academy/contract/http';
import { isAxiosError } from 'axios';
import { commonText } from '@/text/common';

export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Null for an answer that is not the server's own, such as a proxy's error page. */
function errorBodyOf(error: unknown): ErrorBody | null {
  const body = isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
  return body?.code && body.message ? body : null;
}

/** The server's own words, when it refused a request and would refuse it again. */
export function refusalOf(error: unknown): ErrorBody | null {
  const body = errorBodyOf(error);
  return body && !PASSING_FAULTS.includes(body.code) ? body : null;
}

export function failureWords(error: unknown): string {
  const body = errorBodyOf(error);
  if (body && body.code !== 'server_error') return body.message;
  return commonText(isUnreachable(error) ? 'offline' : 'serverFault');
}
