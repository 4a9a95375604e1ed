import type { Paged } from '@academy/contract/http';
import type { Device, TwoStepPolicy, TwoStepStatus } from '@academy/contract/security';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { askFirst } from '@/components/askFirst';
import { Card } from '@/components/Card';
import { Toggle } from '@/components/forms/Toggle';
import { Page } from '@/components/Page';
import { Loaded, NotLoaded } from '@/components/states';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { Devices } from './Devices';
import { useSecurityText } from './securityText';
import { TwoStepCard } from './TwoStepCard';

function ClubRule(): ReactElement {
  const t = useSecurityText();
  const policy = useRecord<TwoStepPolicy>('people', '/club/two-step');
  const change = useAction(['people'], (requiredOfCoaches: boolean) =>
    api.put('/club/two-step', { requiredOfCoaches }),
  );

  async function choose(required: boolean): Promise<void> {
    const question = { title: t('requireQuestion'), message: t('requireEffect'), confirmLabel: t('require') };
    if (!required || (await askFirst({ ...question, destructive: false }))) change.mutate(required);
  }

  return (
    <Card>
      <Words kind="heading">{t('clubRule')}</Words>
      {policy.data ? (
        <Toggle
          testID="require-of-coaches"
          label={t('requireOfCoaches')}
          hint={t('requireHint')}
          value={policy.data.requiredOfCoaches}
          onChange={(required) => void choose(required)}
        />
      ) : (
        <NotLoaded query={policy} />
      )}
    </Card>
  );
}

export function SecurityScreen(): ReactElement {
  const t = useSecurityText();
  const common = useCommonText();
  const { role } = useMe();
  const status = useRecord<TwoStepStatus>('people', '/two-step');
  const devices = useRecord<Paged<Device>>('people', '/devices');
  return (
    <Page title={t('title')} overline={common('settings')}>
      <Loaded query={status}>
        {(loaded) => (
          <>
            <TwoStepCard status={loaded} />
            {role === 'admin' && <ClubRule />}
            <Words kind="heading">{t('devices')}</Words>
            {devices.data ? <Devices devices={devices.data.items} /> : <NotLoaded query={devices} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
