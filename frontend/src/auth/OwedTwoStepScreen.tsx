import type { Me } from '@academy/contract/people';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { api } from '@/api/client';
import { failureWords } from '@/api/failures';
import { QuestionHost } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { toast } from '@/components/toast';
import { askToSignOut } from '@/leaving/signOutQuestion';
import { updateMe } from '@/session/store';
import { useMe } from '@/session/useMe';
import { Enrolment } from './Enrolment';
import { Entrance } from './Entrance';
import { RecoveryCodeList } from './RecoveryCodeList';
import { useSecurityText } from './securityText';

/** Stands in for the whole app while the user's role needs two-step sign-in and they have none. */
export function OwedTwoStepScreen(): ReactElement {
  const t = useSecurityText();
  const { club } = useMe();
  const [codes, setCodes] = useState<string[] | null>(null);
  const account = useQuery({ queryKey: ['people', 'me'], queryFn: () => api.get<Me>('/users/me'), staleTime: 0 });
  // The club may have dropped its rule. Recovery codes stay on screen until they are kept.
  const fresh = !codes && account.isFetchedAfterMount && account.isSuccess ? account.data : undefined;
  useEffect(() => fresh && updateMe(fresh), [fresh]);

  async function enter(): Promise<void> {
    const { data, error } = await account.refetch();
    if (error) toast(failureWords(error));
    else if (data) updateMe(data);
  }

  return (
    <Entrance overline={club.name} headline={t('owedHeadline')} lede={t('owedLede')}>
      {codes ? (
        <RecoveryCodeList codes={codes} onKept={() => void enter()} />
      ) : (
        <>
          <Enrolment onEnrolled={setCodes} />
          <Button testID="sign-out" look="plain" label={t('signOut')} onPress={() => void askToSignOut()} />
        </>
      )}
      <QuestionHost />
    </Entrance>
  );
}
