import type { Child } from '@academy/contract/directory';
import { childName } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { usePrivacyText } from './text';

/** For a child with no guardian, whom no family's erasure would take. */
export function ChildDataSection({ child }: { child: Child }): ReactElement {
  const t = usePrivacyText();
  const erasure = useAction(['people', 'bookings', 'events', 'feedback'], async () => {
    await api.delete(`/children/${child.id}`);
    toast(t('childErased'));
    router.dismissTo('/people');
  });

  async function erase(): Promise<void> {
    const title = t('eraseQuestion', { name: childName(child) });
    const message = `${t('eraseChildEffect')}\n\n${t('noUndo')}`;
    if (await askFirst({ title, message, confirmLabel: t('eraseConfirm') })) erasure.mutate();
  }

  return (
    <Card>
      <Words kind="heading">{t('childData')}</Words>
      <Words kind="small">{t('childDataHint')}</Words>
      <ButtonRow>
        <Button
          testID="erase-child"
          look="danger"
          icon="trash-2"
          label={t('eraseChild')}
          busy={erasure.isPending}
          onPress={() => void erase()}
        />
      </ButtonRow>
    </Card>
  );
}
