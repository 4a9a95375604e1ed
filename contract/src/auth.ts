import { object, type InferType } from 'yup';
import { emailAddress, optionalText, requiredText } from './fields';
import type { Me } from './people';

export const codeRequest = object({ email: emailAddress() });

export const codeAnswer = object({ email: emailAddress(), code: requiredText('Code', 20) });
export type CodeAnswer = InferType<typeof codeAnswer>;

export const refreshRequest = object({ refreshToken: optionalText('Refresh token', 200) });

/** The web app sends this header to get its refresh token as a cookie and not in the body. */
export const COOKIE_MODE_HEADER = 'x-refresh-cookie';

export interface SignedIn {
  accessToken: string;
  refreshToken?: string;
  user: Me;
}
