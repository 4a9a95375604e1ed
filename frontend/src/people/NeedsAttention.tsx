import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Medallion } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import { DeletionRequests } from '@/privacy/DeletionRequests';
import { useMailState } from '@/reach/queries';
import { useReachText } from '@/reach/text';
import { useWaitingInvitations } from '@/roster/queries';
import { useRosterText } from '@/roster/text';

/** What an admin should learn without looking for it. Most days it is nothing. */
export function NeedsAttention(): ReactElement {
  const reach = useReachText();
  const roster = useRosterText();
  const mailState = useMailState();
  const count = useWaitingInvitations().data?.count;
  return (
    <>
      {mailState === 'failing' && (
        <RowCard
          testID="mail-failing"
          leading={<Medallion icon="alert-triangle" tone="bad" />}
          title={reach('failing')}
          onPress={() => router.push('/people/reach')}
        />
      )}
      <DeletionRequests />
      {!!count && (
        <RowCard
          testID="invitations-waiting"
          leading={<Medallion icon="send" tone="caution" />}
          title={roster('waiting', { count })}
          onPress={() => router.push('/people/import')}
        />
      )}
    </>
  );
}
