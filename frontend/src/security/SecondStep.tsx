import type { ReactElement } from 'react';
import { signInAt } from '@/auth/requests';
import { Button } from '@/components/Button';
import { Words } from '@/components/Words';
import { ProofForm } from './ProofForm';
import { useSecurityText } from './text';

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
