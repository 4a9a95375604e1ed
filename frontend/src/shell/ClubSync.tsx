import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '@/api/reachability';
import { socket } from '@/api/socket';
import { pushGateway } from '@/push/gateway';
import { PushBanner } from '@/push/PushBanner';
import { catchUpOnPushes } from '@/push/receive';
import { syncReminders, useReminderSync } from '@/reminders/sync';
import { usePermission } from '@/reminders/usePermission';
import { useMe } from '@/session/useMe';
import { NotificationTaps } from './NotificationTaps';

/** For a request that is made again when the connection or the app comes back. */
const tryLater = (): void => undefined;

function onConnected(): void {
  catchUpOnPushes().catch(tryLater);
  if (useReminderSync.getState().error) void syncReminders();
}

function keepUp(): () => void {
  socket.on('connect', onConnected);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    catchUpOnPushes().catch(tryLater);
    void syncReminders();
  });
  return () => {
    socket.off('connect', onConnected);
    subscription.remove();
  };
}

/** Keeps a signed-in device's pushes and reminders up to date. */
export function ClubSync(): ReactElement {
  const permission = usePermission();
  const offline = useIsOffline();
  const zoneName = useMe().club.zone.name;

  useEffect(() => keepUp(), []);
  useEffect(() => {
    if (permission) void syncReminders();
  }, [permission, zoneName]);
  useEffect(() => {
    if (!permission || offline) return;
    (permission === 'granted' ? pushGateway.registerToken() : pushGateway.clearToken()).catch(tryLater);
  }, [permission, offline]);

  return (
    <>
      <PushBanner />
      <NotificationTaps />
    </>
  );
}
