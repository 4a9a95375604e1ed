import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Words } from '@/components/Words';
import { ProofForm } from './ProofForm';
import { signInAt } from './requests';
import { useSecurityText } from './securityText';

interface SecondStepProps {
  email: string;
  ticket: string;
  keep: boolean;
  startAgain: () => void;
}

export function SecondStep({ email, ticket, keep, startAgain }: SecondStepProps): ReactElement {
  const t = useSecurityText();
  return (
    <>
      <Words kind="heading">{t('twoStep')}</Words>
      <ProofForm label={t('signIn')} send={({ code }) => signInAt('/auth/two-step', { email, ticket, code }, keep)} />
      <Button testID="start-again" look="secondary" label={t('startAgain')} onPress={startAgain} />
    </>
  );
}
