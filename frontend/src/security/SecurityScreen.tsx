import type { Paged } from '@academy/contract/http';
import type { Device, TwoStepPolicy, TwoStepStatus } from '@academy/contract/security';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { Card } from '@/components/Card';
import { Toggle } from '@/components/forms/Toggle';
import { Page } from '@/components/Page';
import { Loaded } from '@/components/states';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { Devices } from './Devices';
import { useSecurityText } from './text';
import { TwoStepCard } from './TwoStepCard';

function ClubRule(): ReactElement {
  const t = useSecurityText();
  const policy = useRecord<TwoStepPolicy>('people', '/club/two-step');
  const change = useAction(['people'], (requiredOfCoaches: boolean) =>
    api.put('/club/two-step', { requiredOfCoaches }),
  );
  return (
    <Card>
      <Words kind="heading">{t('clubRule')}</Words>
      <Loaded query={policy}>
        {({ requiredOfCoaches }) => (
          <Toggle
            testID="require-of-coaches"
            label={t('requireOfCoaches')}
            hint={t('requireHint')}
            value={requiredOfCoaches}
            onChange={change.mutate}
          />
        )}
      </Loaded>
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
      <Loaded query={status}>{(loaded) => <TwoStepCard status={loaded} />}</Loaded>
      {role === 'admin' && <ClubRule />}
      <Words kind="heading">{t('devices')}</Words>
      <Loaded query={devices}>{({ items }) => <Devices devices={items} />}</Loaded>
    </Page>
  );
}
