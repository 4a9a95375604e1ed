import { secrets } from './secrets';

export interface StoredTokens {
  accessToken?: string;
  refreshToken?: string;
}

export const credentials = {
  /** Whether the sign-in screen offers "Keep me signed in". */
  keepingIsOptional: false,
  setKept: (_keep: boolean): void => undefined,
  /** For every request to `/auth`. */
  headers: (): Record<string, string> => ({}),
  /** Runs a request to `/auth`. A browser's tabs share one cookie, and so take turns. */
  inTurn: <Answer>(request: () => Promise<Answer>): Promise<Answer> => request(),
  read: (): StoredTokens => JSON.parse(secrets.get('tokens') ?? '{}') as StoredTokens,
  write: (tokens: StoredTokens): void => secrets.set('tokens', JSON.stringify(tokens)),
};
