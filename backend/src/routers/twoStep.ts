import { appCode, enrolmentStart, twoStepPolicy, twoStepProof } from '@academy/contract/security';
import {
  confirmTwoStep,
  offerTwoStep,
  readTwoStepStatus,
  renewRecoveryCodes,
  resetTwoStep,
  turnOffTwoStep,
} from '../auth/twoStep';
import { readTwoStepPolicy, setTwoStepPolicy } from '../auth/twoStepPolicy';
import { networkOf } from '../http/network';
import { route } from '../http/route';

const proven = { admits: 'members', body: twoStepProof, ownTransaction: true } as const;

export const twoStepRoutes = [
  route('GET /two-step', { summary: 'See whether you have two-step sign-in', admits: 'signedIn' }, ({ ctx, viewer }) =>
    readTwoStepStatus(ctx, viewer),
  ),
  route(
    'POST /two-step/offer',
    { summary: 'Get a key for an authenticator app', admits: 'signedIn', body: enrolmentStart, ownTransaction: true },
    ({ ctx, viewer, body, request }) => offerTwoStep(ctx, viewer, networkOf(request), body.code),
  ),
  route(
    'POST /two-step/confirm',
    { summary: 'Turn on two-step sign-in', admits: 'signedIn', body: appCode },
    ({ ctx, viewer, body }) => confirmTwoStep(ctx, viewer, body.code),
  ),
  route(
    'POST /two-step/recovery-codes',
    { summary: 'Replace your recovery codes', ...proven },
    ({ ctx, viewer, body, request }) =>
      renewRecoveryCodes(ctx, viewer, { code: body.code, network: networkOf(request) }),
  ),
  route(
    'POST /two-step/turn-off',
    { summary: 'Turn off two-step sign-in', ...proven },
    ({ ctx, viewer, body, request }) => turnOffTwoStep(ctx, viewer, { code: body.code, network: networkOf(request) }),
  ),
  route('GET /club/two-step', { summary: 'See whether coaches need two-step sign-in', admits: 'admins' }, ({ ctx }) =>
    readTwoStepPolicy(ctx),
  ),
  route(
    'PUT /club/two-step',
    { summary: 'Choose whether coaches need two-step sign-in', admits: 'admins', body: twoStepPolicy },
    ({ ctx, viewer, body }) => setTwoStepPolicy(ctx, viewer.id, body),
  ),
  route(
    'DELETE /users/:id/two-step',
    { summary: 'Reset someone’s two-step sign-in', admits: 'admins' },
    ({ ctx, viewer, params }) => resetTwoStep(ctx, viewer.id, params.id),
  ),
];
