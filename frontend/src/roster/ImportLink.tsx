import type { WaitingInvitations } from '@academy/contract/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '@/api/usePaged';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useRosterText } from './text';

export function ImportLink(): ReactElement {
  const t = useRosterText();
  const count = useRecord<WaitingInvitations>('people', '/roster/invitations').data?.count;
  return (
    <RowCard
      testID="open-roster-import"
      leading={<Icon name="upload" />}
      title={t('title')}
      detail={count ? t('waiting', { count }) : t('fromSpreadsheet')}
      onPress={() => router.push('/people/import')}
    />
  );
}
