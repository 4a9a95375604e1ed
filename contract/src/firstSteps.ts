/** What a new club's admin is led through, in order. Families come last, so that they arrive to a club that is ready. */
export const FIRST_STEPS = ['rules', 'twoStep', 'children', 'coaches', 'invitations'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

/** The answer to `GET /club/first-steps`. */
export interface FirstSteps {
  /** Empty once a parent has signed in, since the club is then running. */
  remaining: FirstStep[];
}
