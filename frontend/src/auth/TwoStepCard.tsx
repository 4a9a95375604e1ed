import type { RecoveryCodes, TwoStepStatus } from '@academy/contract/security';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { Enrolment } from './Enrolment';
import { ProofForm } from './ProofForm';
import { RecoveryCodeList } from './RecoveryCodeList';
import { useSecurityText } from './securityText';

const CHANGES = { renew: '/two-step/recovery-codes', turnOff: '/two-step/turn-off' } as const;

function Changes({
  status,
  onChanged,
}: {
  status: TwoStepStatus;
  onChanged: (codes?: string[]) => void;
}): ReactElement {
  const t = useSecurityText();
  const common = useCommonText();
  const [change, setChange] = useState<keyof typeof CHANGES | null>(null);

  async function send(url: string, proof: object): Promise<void> {
    const answer = await api.post<RecoveryCodes | undefined>(url, proof);
    setChange(null);
    onChanged(answer?.recoveryCodes);
  }

  return (
    <>
      <Words>{t('intro')}</Words>
      {status.isRequired && <Words kind="small">{t('required')}</Words>}
      <Words kind="small">{t('codesLeft', { left: status.recoveryCodesLeft })}</Words>
      <Button testID="renew-codes" look="secondary" label={t('renew')} onPress={() => setChange('renew')} />
      {!status.isRequired && (
        <Button testID="turn-off-two-step" look="danger" label={t('turnOff')} onPress={() => setChange('turnOff')} />
      )}
      {change && (
        <Dialog title={t(change)} onClose={() => setChange(null)}>
          <Words>{t(`${change}Effect`)}</Words>
          <ProofForm label={t(change)} send={(proof) => send(CHANGES[change], proof)} />
          <Button testID="cancel-change" look="secondary" label={common('cancel')} onPress={() => setChange(null)} />
        </Dialog>
      )}
    </>
  );
}

export function TwoStepCard({ status }: { status: TwoStepStatus }): ReactElement {
  const t = useSecurityText();
  const [codes, setCodes] = useState<string[]>();

  function changed(newCodes?: string[]): void {
    setCodes(newCodes);
    void refreshTopics('people');
  }

  return (
    <Card>
      <Row>
        <Column grow>
          <Words kind="heading">{t('twoStep')}</Words>
        </Column>
        <Pill testID="two-step-state" label={t(status.isOn ? 'on' : 'off')} tone={status.isOn ? 'good' : 'neutral'} />
      </Row>
      {codes && <RecoveryCodeList codes={codes} onKept={() => setCodes(undefined)} />}
      {!codes && (status.isOn ? <Changes status={status} onChanged={changed} /> : <Enrolment onEnrolled={changed} />)}
    </Card>
  );
}
