import type { ErrorBody } from '@academy/contract/http';
import { isAxiosError } from 'axios';
import { commonText } from '@/text/common';

export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** The server's own words, when it refused a request. */
export function refusalOf(error: unknown): ErrorBody | null {
  if (!isAxiosError<ErrorBody>(error) || !error.response || error.response.status >= 500) return null;
  return error.response.data?.message ? error.response.data : null;
}

export function failureWords(error: unknown): string {
  return refusalOf(error)?.message ?? commonText(isUnreachable(error) ? 'offline' : 'serverFault');
}
