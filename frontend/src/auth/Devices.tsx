import type { Device } from '@academy/contract/security';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { signOut } from '@/api/tokens';
import { askFirst } from '@/components/askFirst';
import { Medallion, Pill } from '@/components/Badges';
import { Button, IconButton } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { signOutWarning } from '@/leaving/signOutQuestion';
import { useClubTime } from '@/session/useClubTime';
import { useSecurityText } from './securityText';

export function Devices({ devices }: { devices: Device[] }): ReactElement {
  const t = useSecurityText();
  const time = useClubTime();
  const endOne = useAction(['people'], (id: string) => api.delete(`/devices/${id}`).then(() => toast(t('signedOut'))));
  const endAll = useAction([], () => api.delete('/devices').then(() => signOut()));

  async function askToEnd({ id, name }: Device): Promise<void> {
    const question = { title: t('signOutQuestion'), message: t('signOutEffect', { name }), confirmLabel: t('signOut') };
    if (await askFirst(question)) endOne.mutate(id);
  }

  async function askToEndAll(): Promise<void> {
    const message = signOutWarning(t('signOutAllEffect'));
    const question = { title: t('signOutAllQuestion'), message, confirmLabel: t('signOutAll') };
    if (await askFirst(question)) endAll.mutate();
  }

  return (
    <>
      {devices.map((device) => (
        <RowCard
          key={device.id}
          testID="device"
          title={device.name}
          detail={t('deviceTimes', {
            seen: time.recent(device.lastSeenAt),
            since: time.show(device.signedInAt, 'date'),
          })}
          leading={<Medallion icon={device.inBrowser ? 'monitor' : 'smartphone'} />}
          trailing={
            device.isCurrent ? (
              <Pill label={t('thisDevice')} tone="action" />
            ) : (
              <IconButton
                testID="sign-out-device"
                icon="log-out"
                label={t('signOutOf', { name: device.name })}
                onPress={() => void askToEnd(device)}
              />
            )
          }
        />
      ))}
      <Button
        testID="sign-out-everywhere"
        look="danger"
        icon="log-out"
        label={t('signOutAll')}
        busy={endAll.isPending}
        onPress={() => void askToEndAll()}
      />
    </>
  );
}
