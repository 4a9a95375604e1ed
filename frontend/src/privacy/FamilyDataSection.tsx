import type { NamedAdult } from '@academy/contract/directory';
import type { FamilyData } from '@academy/contract/privacy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { NotLoaded } from '@/components/states';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { saveFile } from '@/device/saveFile';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useFamilyData } from './queries';
import { usePrivacyText } from './text';

function EraseButton({ adult, family }: { adult: NamedAdult; family: FamilyData }): ReactElement {
  const t = usePrivacyText();
  const erasure = useAction(['people'], async () => {
    await api.delete(`/families/${adult.id}`);
    toast(t('erased'));
    router.dismissTo('/people');
  });

  async function erase(): Promise<void> {
    const { erasedChildren, keptChildren } = family;
    const effects = [
      t('eraseAdult'),
      erasedChildren.length > 0 && t('eraseChildren', { names: erasedChildren.join(', ') }),
      keptChildren.length > 0 && t('keepChildren', { names: keptChildren.join(', ') }),
      t('noUndo'),
    ];
    const title = t('eraseQuestion', { name: adult.displayName });
    const message = effects.filter(Boolean).join('\n\n');
    if (await askFirst({ title, message, confirmLabel: t('eraseConfirm') })) erasure.mutate();
  }

  return (
    <Button
      testID="erase-family"
      look="danger"
      icon="trash-2"
      label={t('erase')}
      busy={erasure.isPending}
      onPress={() => void erase()}
    />
  );
}

export function DeletionNotice({ adultId }: { adultId: string }): ReactElement | null {
  const t = usePrivacyText();
  const time = useClubTime();
  const askedAt = useFamilyData(adultId).data?.deletionRequestedAt;
  if (!askedAt) return null;
  const message = `${t('theyAsked', { date: time.show(askedAt, 'date') })} ${t('eraseBelow')}`;
  return <Notice testID="deletion-notice" tone="caution" icon="user-x" message={message} />;
}

export function FamilyDataSection({ adult }: { adult: NamedAdult }): ReactElement {
  const t = usePrivacyText();
  const me = useMe();
  const time = useClubTime();
  const query = useFamilyData(adult.id);
  const family = query.data;
  const exporting = useAction([], async () => {
    const records = await api.post(`/families/${adult.id}/export`);
    await saveFile(`family-data-${adult.id.slice(-6)}.json`, 'application/json', JSON.stringify(records, null, 2));
  });
  return (
    <Card>
      <Words kind="heading">{t('familyData')}</Words>
      {family ? (
        <>
          <Words kind="small">{t('familyDataHint')}</Words>
          <Words kind="small">
            {family.rulesAcceptedAt
              ? t('theyAccepted', { date: time.show(family.rulesAcceptedAt, 'date') })
              : t('notAccepted')}
          </Words>
          <ButtonRow>
            <Button
              testID="export-family"
              look="secondary"
              icon="download"
              label={t('export')}
              busy={exporting.isPending}
              onPress={() => exporting.mutate()}
            />
            {adult.id !== me.id && <EraseButton adult={adult} family={family} />}
          </ButtonRow>
        </>
      ) : (
        <NotLoaded query={query} />
      )}
    </Card>
  );
}
