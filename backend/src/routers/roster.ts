import { MAX_ROSTER_BYTES, rosterChoices, type RosterChoices } from '@academy/contract/roster';
import type { FastifyRequest } from 'fastify';
import { identify } from '../http/mount';
import { route } from '../http/route';
import { readUpload } from '../http/upload';
import { parse } from '../http/validate';
import { write, type Context } from '../platform/context';
import { invalid } from '../platform/refusals';
import { importRoster } from '../roster/importing';
import { awaitingInvitation, inviteImported } from '../roster/invitations';
import { readRosterAside } from '../roster/offThread';
import { planImport } from '../roster/plan';
import type { Reading } from '../roster/reading';
import { ROSTER_TEMPLATE } from '../roster/template';

function fromJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('choices', 'Choices must be JSON.');
  }
}

async function receive(ctx: Context, request: FastifyRequest): Promise<{ reading: Reading; choices: RosterChoices }> {
  const { bytes, fields } = await readUpload(request, MAX_ROSTER_BYTES);
  const choices = parse(rosterChoices, fromJson(fields.choices ?? '{}'));
  return { choices, reading: await readRosterAside(bytes, choices, new Date(ctx.now()).getUTCFullYear()) };
}

export const rosterRoutes = [
  route('GET /roster/template', { summary: 'Download an empty roster', admits: 'admins' }, async ({ reply }) => {
    reply.type('text/csv; charset=utf-8');
    return ROSTER_TEMPLATE;
  }),
  route(
    'POST /roster/preview',
    { summary: 'See what importing a roster would do', admits: 'admins', ownTransaction: true },
    async ({ ctx, request }) => (await planImport(ctx, (await receive(ctx, request)).reading)).preview,
  ),
  route(
    'POST /roster/import',
    { summary: 'Import a roster, all or nothing', admits: 'admins', ownTransaction: true },
    async ({ ctx, viewer, request }) => {
      const { reading, choices } = await receive(ctx, request);
      return write(ctx, async (tx) => {
        // Access may have changed while the file arrived.
        await identify(tx, { admits: 'admins' }, request);
        return importRoster(tx, viewer.id, reading, choices);
      });
    },
  ),
  route(
    'GET /roster/invitations',
    { summary: 'Count the imported guardians who are yet to be invited', admits: 'admins' },
    async ({ ctx }) => ({ count: (await awaitingInvitation(ctx)).length }),
  ),
  route('POST /roster/invitations', { summary: 'Invite the imported guardians', admits: 'admins' }, ({ ctx, viewer }) =>
    inviteImported(ctx, viewer.id),
  ),
];
