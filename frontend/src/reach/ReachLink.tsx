import type { MailHealth } from '@academy/contract/reach';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '@/api/usePaged';
import { Button } from '@/components/Button';
import { useReachText } from './text';

/** Doubles as the warning on People, so an admin learns that email is failing without looking for it. */
export function ReachLink(): ReactElement {
  const t = useReachText();
  const isFailing = useRecord<MailHealth>('people', '/reach/mail').data?.state === 'failing';
  return (
    <Button
      testID="open-reach"
      look={isFailing ? 'danger' : 'secondary'}
      icon={isFailing ? 'alert-triangle' : 'radio'}
      label={t(isFailing ? 'failing' : 'link')}
      onPress={() => router.push('/people/reach')}
    />
  );
}
