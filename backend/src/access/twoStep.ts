import type { Role } from '@academy/contract/people';
import type { Bit } from '../db/tables/bit';
import type { Config } from '../platform/config';

export function needsTwoStep(config: Config, role: Role, club: { coachesNeedTwoStep: Bit }): boolean {
  if (role === 'admin') return config.publicUrl !== null;
  return role === 'coach' && club.coachesNeedTwoStep === 1;
}
