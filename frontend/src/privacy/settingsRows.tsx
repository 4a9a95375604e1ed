import type { OwnDeletionRequest } from '@academy/contract/privacy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { askFirst } from '@/components/askFirst';
import { Medallion, Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import { useClubTime } from '@/session/useClubTime';
import { useRules } from './queries';
import { usePrivacyText } from './text';

const OWN_REQUEST = '/users/me/deletion-request';

export function RulesRow(): ReactElement {
  const t = usePrivacyText();
  const { data } = useRules();
  return (
    <RowCard
      testID="settings-rules"
      title={t('rulesAndWelfare')}
      leading={<Medallion icon="life-buoy" />}
      trailing={data?.acceptedAt === null && <Pill label={t('toAccept')} tone="caution" />}
      onPress={() => router.push('/settings/rules')}
    />
  );
}

export function DeleteMyAccount(): ReactElement {
  const t = usePrivacyText();
  const time = useClubTime();
  const requestedAt = useRecord<OwnDeletionRequest>('people', OWN_REQUEST).data?.requestedAt;
  const request = useAction(['people'], () => api.put(OWN_REQUEST));
  const withdrawal = useAction(['people'], () => api.delete(OWN_REQUEST));

  async function ask(): Promise<void> {
    if (await askFirst({ title: t('askQuestion'), message: t('askEffect'), confirmLabel: t('ask') })) request.mutate();
  }

  if (!requestedAt) {
    return (
      <Button
        testID="request-deletion"
        look="plain"
        label={t('askDeletion')}
        busy={request.isPending}
        onPress={() => void ask()}
      />
    );
  }
  return (
    <>
      <Notice
        testID="deletion-requested"
        tone="caution"
        icon="user-x"
        message={t('youAsked', { date: time.show(requestedAt, 'date') })}
      />
      <Button
        testID="withdraw-deletion"
        look="secondary"
        label={t('withdraw')}
        busy={withdrawal.isPending}
        onPress={() => withdrawal.mutate()}
      />
    </>
  );
}
