import { boolean, object, string, type InferType } from 'yup';
import { emailedCode } from './auth';
import { emailAddress, requiredText, type Instant } from './fields';

const typedCode = string()
  .label('Code')
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '').toLowerCase() : value))
  .required();

export const appCode = object({ code: typedCode.matches(/^\d{6}$/, 'Code must be the six digits from your app.') });

/** The code is needed unless the sign-in began in the last 15 minutes. */
export const enrolmentStart = object({ code: emailedCode });

export const twoStepProof = object({
  code: typedCode.matches(
    /^(\d{6}|[a-z\d]{12}|[a-z\d]{24})$/,
    'Code must be the six digits from your app, or a recovery code.',
  ),
});

export const twoStepAnswer = twoStepProof.shape({ email: emailAddress(), ticket: requiredText('Ticket', 200) });
export type TwoStepAnswer = InferType<typeof twoStepAnswer>;

export const twoStepPolicy = object({ requiredOfCoaches: boolean().label('Required of coaches').required() });
export type TwoStepPolicy = InferType<typeof twoStepPolicy>;

/** What a right code or password earns, in place of tokens, when the account has two-step sign-in. */
export interface TwoStepChallenge {
  ticket: string;
}

export interface TwoStepStatus {
  isOn: boolean;
  isRequired: boolean;
  recoveryCodesLeft: number;
}

export interface TwoStepOffer {
  secret: string;
  uri: string;
  /** A PNG as a data address. */
  qrImage: string;
}

export interface RecoveryCodes {
  recoveryCodes: string[];
}

export interface Device {
  id: string;
  name: string;
  inBrowser: boolean;
  isCurrent: boolean;
  signedInAt: Instant;
  lastSeenAt: Instant;
}

export interface AccountSecurity {
  twoStepIsOn: boolean;
  deviceCount: number;
}
