import type { ClubSetup, SetupChoices } from '@academy/contract/auth';
import { tokenHash } from '../access/viewer';
import { recordAct } from '../audit/record';
import { knownZone, timeZoneNames } from '../club/zones';
import { plainName } from '../db/plainNames';
import { siteUrl } from '../platform/config';
import { newId, stamp, type Context } from '../platform/context';
import { Refusal } from '../platform/refusals';
import { startSignIn, type Tokens } from './signIns';

/** It follows from the club's key, so every server process prints and accepts the same link. */
async function setupToken(ctx: Context): Promise<string | null> {
  const anyone = await ctx.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  return anyone ? null : ctx.keys.sign('setup', 'first admin');
}

/** Call it once the server listens, so that the link has the right port. Browsers send no fragment, so no proxy logs it. */
export async function setupLinkIfEmpty(ctx: Context): Promise<string | null> {
  const token = await setupToken(ctx);
  return token && `${siteUrl(ctx.config)}/setup#token=${token}`;
}

async function openToken(ctx: Context): Promise<string> {
  const token = await setupToken(ctx);
  if (!token) throw new Refusal(403, 'setup_closed', 'This club is already set up. Sign in instead.');
  return token;
}

async function checkLink(ctx: Context, token: string): Promise<void> {
  if (tokenHash(token) !== tokenHash(await openToken(ctx))) {
    throw new Refusal(403, 'setup_closed', 'This setup link is not right. Copy all of it from the server’s terminal.');
  }
}

export async function readSetupChoices(ctx: Context): Promise<SetupChoices> {
  await openToken(ctx);
  return { timeZones: timeZoneNames() };
}

export async function setUpClub(
  tx: Context,
  { token, clubName, timeZone, displayName, email }: ClubSetup & { token: string },
  device: { inBrowser: boolean },
): Promise<Tokens> {
  await checkLink(tx, token);
  await tx.db
    .updateTable('club')
    .set({ name: clubName, timeZone: knownZone(timeZone) })
    .execute();
  const id = newId();
  const now = stamp(tx);
  // Whoever runs the server is taken at their word about their own address, or moderation alerts would not reach them.
  const history = { createdAt: now, emailProvenAt: now, lastSignInAt: now };
  await tx.db
    .insertInto('users')
    .values({ id, email, displayName, plainName: plainName(displayName), role: 'admin', status: 'active', ...history })
    .execute();
  await recordAct(tx, { action: 'club.set_up', actorId: id, target: { type: 'user', id } });
  return startSignIn(tx, id, device);
}
