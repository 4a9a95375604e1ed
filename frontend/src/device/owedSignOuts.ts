import { secrets } from './secrets';

/** The refresh tokens of sign-outs that the server has not heard of yet. */
export const owedSignOuts = {
  read: (): string[] => JSON.parse(secrets.get('owed-sign-outs') ?? '[]') as string[],
  write: (tokens: string[]): void => secrets.set('owed-sign-outs', JSON.stringify(tokens)),
};
