import type { Push } from '@academy/contract/pushes';
import { queryClient } from '@/api/cache';
import { refreshAfterPush } from '@/api/pushRefresh';
import { reportCrash } from '@/device/crashReports';
import { notices } from '@/device/notices';
import { onWipe } from '@/session/store';
import { pushGateway } from './gateway';

/** The query key of the Notifications list, which every topic adds to. */
export const ALERTS_KEY = ['people', 'list', '/pushes'] as const;

let arrived: Push[] = [];
let handling = Promise.resolve();

/** A later alert about the same thing and child replaces the earlier one. */
function identifierOf({ id, subjectId, childId }: Push): string {
  return ['push', subjectId ?? id, childId].filter(Boolean).join(':');
}

// Pushes that arrive together, as they do when catching up, share one refresh.
async function handleArrived(): Promise<void> {
  const batch = arrived;
  if (batch.length === 0) return;
  const alerts = batch.filter((push) => push.alert);
  arrived = [];
  refreshAfterPush(...new Set(batch.map((push) => push.topic)));
  if (alerts.length > 0) void queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
  for (const alert of alerts) await notices.show(identifierOf(alert), alert).catch(reportCrash);
}

pushGateway.onReceive((push) => {
  arrived.push(push);
  handling = handling.then(handleArrived);
});

onWipe(() => {
  arrived = [];
  handling = handling.then(() => notices.dismissAll()).catch(reportCrash);
});

/** Ends once every missed alert has been shown. */
export async function catchUpOnPushes(): Promise<void> {
  await pushGateway.catchUp();
  await handling;
}
