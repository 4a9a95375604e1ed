import { object, string, type InferType } from 'yup';
import { emailAddress, optionalText, requiredText } from './fields';
import type { Me } from './people';
import { displayName } from './preferences';

export const CODE_LIFE_MIN = 10;
export const MIN_PASSWORD_LENGTH = 15;
const MAX_PASSWORD_LENGTH = 128;

export const emailedCode = string()
  .label('Code')
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .matches(/^\d{6}$/, 'Code must be the six digits from the email.');

export const codeRequest = object({ email: emailAddress() });

export const codeAnswer = object({ email: emailAddress(), code: emailedCode.required() });

// A password is never trimmed, and its length is counted in characters and not in UTF-16 units.
const password = string()
  .label('Password')
  .required()
  .test(
    'longest',
    `Password must be at most ${MAX_PASSWORD_LENGTH} characters.`,
    (value) => !value || [...value].length <= MAX_PASSWORD_LENGTH,
  );

export const passwordAnswer = object({ email: emailAddress(), password });

export const passwordChange = object({
  password: password.test(
    'shortest',
    `Password must be at least ${MIN_PASSWORD_LENGTH} characters.`,
    (value) => !value || [...value].length >= MIN_PASSWORD_LENGTH,
  ),
  /** One of these two shows that it is the owner. */
  currentPassword: password.label('Current password').optional(),
  code: emailedCode,
});
export type PasswordChange = InferType<typeof passwordChange>;

export interface PasswordStatus {
  isSet: boolean;
  /** Whether setting one without the current one takes a code. False only just after signing in with a code. */
  needsCode: boolean;
}

export const refreshRequest = object({ refreshToken: optionalText('Refresh token', 200) });

/** The web app sends this header, as `keep` or `session`, to get its refresh token as a cookie and not in the body. */
export const COOKIE_MODE_HEADER = 'x-refresh-cookie';

/** With `session`, a random key that lives only as long as the tab. The cookie is no use without it. */
export const TAB_KEY_HEADER = 'x-tab-key';

export interface SignedIn {
  accessToken: string;
  refreshToken?: string;
  user: Me;
}

export const clubSetup = object({
  clubName: requiredText('Club name', 80),
  timeZone: requiredText('Time zone', 64),
  displayName,
  email: emailAddress(),
});
export type ClubSetup = InferType<typeof clubSetup>;

export const setupRequest = clubSetup.shape({ token: requiredText('Setup link', 200) });

export interface SetupChoices {
  timeZones: string[];
}

export interface CodeSent {
  expiresInMin: number;
  /** The club's mail server is failing, so the code goes only once it is back. */
  mailDelayed?: true;
}
