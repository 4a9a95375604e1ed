import { useState, type ReactElement } from 'react';
import { Toggle } from '@/components/forms/Toggle';
import { credentials } from '@/device/credentials';
import { useBackButton } from '@/device/useBackButton';
import { Entrance } from './Entrance';
import { SecondStep } from './SecondStep';
import { CodeStep, EmailStep, PasswordStep, type StepName } from './signInSteps';
import { useAuthText } from './text';
import { usePublicRecord } from './usePublicRecord';

const STEPS = { email: EmailStep, code: CodeStep, password: PasswordStep };

export function SignInScreen(): ReactElement {
  const t = useAuthText();
  const club = usePublicRecord<{ name: string }>('/auth/club');
  const [place, setPlace] = useState<{ step: StepName; email: string; ticket?: string }>({ step: 'email', email: '' });
  const [keep, setKeep] = useState(false);
  useBackButton(place.step !== 'email' || !!place.ticket, () => setPlace({ step: 'email', email: place.email }));
  const Step = STEPS[place.step];
  const keepToggle = credentials.keepingIsOptional && (
    <Toggle testID="keep-signed-in" label={t('keep')} hint={t('keepHint')} value={keep} onChange={setKeep} />
  );
  return (
    <Entrance tabName={t('signIn')} overline={club.data?.name} headline={t('headline')} lede={t('lede')}>
      {place.ticket ? (
        <SecondStep
          email={place.email}
          ticket={place.ticket}
          keep={keep}
          startAgain={() => setPlace({ ...place, ticket: undefined })}
        />
      ) : (
        <Step
          email={place.email}
          keep={keep}
          keepToggle={keepToggle}
          goTo={(step, email, ticket) => setPlace({ step, email, ticket })}
        />
      )}
    </Entrance>
  );
}
