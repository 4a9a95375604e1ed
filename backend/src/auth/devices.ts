import type { AccountSecurity, Device } from '@academy/contract/security';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { among } from '../db/queries';
import { stamp, write, type Context } from '../platform/context';
import { found, notFound } from '../platform/refusals';
import { endSignInsOf, endSignInsWhere } from './signIns';
import { hasTwoStep } from './twoStepProofs';

// The first match wins, since each browser also names those it descends from.
const PROGRAMS = {
  Edge: /Edg/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
  'The app': /okhttp|CFNetwork/,
};
const SYSTEMS = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** Only fixed words are kept, never what the caller sent. */
function deviceName(userAgent: string): string | null {
  const names = [PROGRAMS, SYSTEMS].flatMap(
    (known) => Object.entries(known).find(([, sign]) => sign.test(userAgent))?.[0] ?? [],
  );
  return names.join(' on ') || null;
}

export async function noteDevice(ctx: Context, signInId: string, userAgent = ''): Promise<void> {
  const seen = { deviceName: deviceName(userAgent), lastSeenAt: stamp(ctx) };
  await write(ctx, (tx) => tx.db.updateTable('signIns').set(seen).where('id', '=', signInId).execute());
}

export async function listDevices(ctx: Context, userId: string, currentId?: string): Promise<Device[]> {
  const signIns = await ctx.db
    .selectFrom('signIns')
    .select(['id', 'deviceName', 'inBrowser', 'createdAt', 'lastSeenAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', stamp(ctx))
    .execute();
  return signIns
    .map((signIn) => ({
      id: signIn.id,
      name: signIn.deviceName ?? (signIn.inBrowser ? 'A browser' : 'The app'),
      inBrowser: signIn.inBrowser === 1,
      isCurrent: signIn.id === currentId,
      signedInAt: signIn.createdAt,
      lastSeenAt: signIn.lastSeenAt ?? signIn.createdAt,
    }))
    .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent) || b.lastSeenAt.localeCompare(a.lastSeenAt));
}

export async function signOutDevice(tx: Context, { id }: Viewer, signInId: string): Promise<void> {
  const ended = await endSignInsWhere(tx, among('userId', [id]), among('id', [signInId]));
  if (ended.length === 0) throw notFound('device');
  await recordAct(tx, { action: 'sign_in.ended', actorId: id, target: { type: 'user', id } });
}

export async function readAccountSecurity(ctx: Context, userId: string): Promise<AccountSecurity> {
  found(await ctx.db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst(), 'person');
  return { twoStepIsOn: await hasTwoStep(ctx, userId), deviceCount: (await listDevices(ctx, userId)).length };
}

export async function signOutEverywhere(tx: Context, actorId: string, id: string): Promise<void> {
  const { deviceCount } = await readAccountSecurity(tx, id);
  await endSignInsOf(tx, id);
  await recordAct(tx, { action: 'sign_in.all_ended', actorId, target: { type: 'user', id }, detail: { deviceCount } });
}
