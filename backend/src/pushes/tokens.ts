import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';

/** A token names one device, so it leaves any earlier sign-in there, such as one that signed out while offline. */
export async function registerPushToken(tx: Context, viewer: Viewer, token: string): Promise<void> {
  await tx.db.updateTable('signIns').set({ pushToken: null }).where('pushToken', '=', token).execute();
  await tx.db.updateTable('signIns').set({ pushToken: token }).where('id', '=', viewer.signInId).execute();
}

export async function clearPushToken(tx: Context, viewer: Viewer): Promise<void> {
  await tx.db.updateTable('signIns').set({ pushToken: null }).where('id', '=', viewer.signInId).execute();
}
