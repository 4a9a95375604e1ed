import { object, type InferType } from 'yup';
import { emailAddress, flag, recordId, recordIds } from './fields';

export const MAX_MOVED = 200;

export const emailCorrection = object({ email: emailAddress() });

export const archiving = object({ endAccess: flag('End access').default(true) });

export const squadMove = object({
  childIds: recordIds('Children', MAX_MOVED).min(1),
  squadId: recordId('Squad'),
});
export type SquadMove = InferType<typeof squadMove>;

export interface Archived {
  /** The parents whose access ended with it. */
  suspendedIds: string[];
}
