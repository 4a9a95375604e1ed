import type { Paged } from '@academy/contract/http';
import type { DeletionRequest } from '@academy/contract/privacy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import { useClubTime } from '@/session/useClubTime';
import { usePrivacyText } from './text';

export function DeletionRequests(): ReactElement {
  const t = usePrivacyText();
  const time = useClubTime();
  const { data } = useRecord<Paged<DeletionRequest>>('people', '/deletion-requests');
  return (
    <>
      {data?.items.map(({ userId, displayName, requestedAt }) => (
        <RowCard
          key={userId}
          testID="deletion-request"
          title={displayName}
          detail={t('theyAsked', { date: time.show(requestedAt, 'date') })}
          leading={<Medallion icon="user-x" tone="caution" />}
          onPress={() => router.push(`/people/adult?id=${userId}`)}
        />
      ))}
    </>
  );
}
