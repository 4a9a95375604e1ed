import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { credentials } from '@/device/credentials';
import { SERVER_URL } from '@/device/server';
import { noteContact } from '@/session/store';
import { isUnreachable } from './failures';
import { useReachability } from './reachability';

const API_URL = `${SERVER_URL}/api`;
const TIMEOUT_MS = 15_000;

/** One request, with no bearer token and no retry. */
export async function send<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  if (!useReachability.getState().connected) throw new AxiosError('No network', AxiosError.ERR_NETWORK);
  try {
    const { data } = await axios.request<Answer>({ baseURL: API_URL, timeout: TIMEOUT_MS, ...request });
    useReachability.setState({ answering: true });
    noteContact();
    return data;
  } catch (error) {
    useReachability.setState({ answering: !isUnreachable(error) });
    throw error;
  }
}

/** For `/auth` and `/setup`, which come before a sign-in. */
export function postSignedOut<Answer>(url: string, data: object): Promise<Answer> {
  return credentials.inTurn(() => send({ method: 'POST', url, data, headers: credentials.headers() }));
}
