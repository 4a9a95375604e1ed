import { SEARCH_HEADER } from '@academy/contract/directory';
import { RETRY_KEY_HEADER } from '@academy/contract/http';
import { MINUTE_MS } from '@academy/contract/time';
import { isAxiosError, type AxiosRequestConfig } from 'axios';
import { forgetUndoneBy, withRetryKey } from './retryKeys';
import { accessToken, renewAccessToken } from './tokens';
import { send } from './transport';

async function authorised<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  const sendWith = (token: string): Promise<Answer> =>
    send({ ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } });
  const token = await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    return sendWith(await renewAccessToken(token));
  }
}

function change<Answer>(method: string, url: string, data: object = {}): Promise<Answer> {
  const write = { method, url, data };
  return withRetryKey(write, (key) => authorised({ ...write, headers: { [RETRY_KEY_HEADER]: key } }));
}

/** A search may be a name or an email, which must stay out of addresses and so out of proxies' logs. */
function get<Answer>(url: string, query: object = {}): Promise<Answer> {
  const { search, ...params } = query as { search?: string };
  return authorised({ url, params, headers: search ? { [SEARCH_HEADER]: encodeURIComponent(search) } : {} });
}

export const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

function upload<Answer>(url: string, parts: Record<string, string | Blob>): Promise<Answer> {
  forgetUndoneBy({ method: 'POST', url });
  const data = new FormData();
  for (const [name, part] of Object.entries(parts)) data.append(name, part);
  const headers = { 'content-type': 'multipart/form-data' };
  return authorised({ method: 'POST', url, data, headers, timeout: TRANSFER_TIMEOUT_MS });
}

export const api = {
  get,
  post: <Answer>(url: string, data?: object): Promise<Answer> => change('POST', url, data),
  put: <Answer>(url: string, data?: object): Promise<Answer> => change('PUT', url, data),
  patch: <Answer>(url: string, data?: object): Promise<Answer> => change('PATCH', url, data),
  delete: (url: string): Promise<void> => change('DELETE', url),
  upload,
  /** For downloads, and for the app's own writes, which are safe to repeat and must not disturb a retry key. */
  request: authorised,
};
