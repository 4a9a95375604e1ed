import { newSquad, type Squad } from '@academy/contract/directory';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { EditorPage } from '@/components/forms/EditorPage';
import { FreshRecord } from '@/components/forms/FreshRecord';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { useAction } from '@/components/useAction';
import { useRouteIds } from '@/components/useRouteIds';
import { useCommonText } from '@/text/common';
import { AdultsField } from './AdultsField';
import { saveEdits } from './saveEdits';
import { usePeopleText } from './text';

function SquadForm({ squad }: { squad?: Squad }): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const [opened] = useState(squad);
  const editor = useEditor({
    schema: newSquad,
    initial: { name: squad?.name ?? '', ageGroup: squad?.ageGroup ?? '', coachIds: squad?.coachIds ?? [] },
    async save(values) {
      if (opened) await saveEdits(`/squads/${opened.id}`, 'coachIds', opened, values);
      else await api.post('/squads', values);
      await refreshTopics('people');
    },
  });
  const removal = useAction(['people'], (id: string) => api.delete(`/squads/${id}`));

  async function remove({ id, name }: Squad): Promise<void> {
    const question = {
      title: t('deleteSquadQuestion', { name }),
      message: t('deleteSquadEffect'),
      confirmLabel: t('deleteSquad'),
    };
    if (await askFirst(question)) removal.mutate(id);
  }

  const { control } = editor;
  // Once the squad is gone there is nothing to save, so the page leaves without asking.
  const state = removal.isSuccess ? { ...editor, unsaved: false, saved: true } : editor;
  return (
    <EditorPage editor={state} title={t(squad ? 'editSquad' : 'addSquad')} overline={common('people')}>
      <TextField control={control} name="name" label={t('squadName')} autoCapitalize="words" autoComplete="off" />
      <TextField
        control={control}
        name="ageGroup"
        label={t('ageGroup')}
        hint={t('ageGroupHint')}
        autoCapitalize="characters"
      />
      <AdultsField
        staffOnly
        control={control}
        name="coachIds"
        label={t('coaches')}
        hint={t('coachesHint')}
        searchLabel={t('findCoach')}
        linked={squad?.coaches ?? []}
      />
      {squad?.playerCount === 0 && (
        <Button
          testID="delete-squad"
          look="danger"
          icon="trash-2"
          label={t('deleteSquad')}
          busy={removal.isPending}
          onPress={() => void remove(squad)}
        />
      )}
    </EditorPage>
  );
}

export function SquadScreen(): ReactElement {
  const t = usePeopleText();
  const { id } = useRouteIds<{ id?: string }>();
  if (!id) return <SquadForm />;
  return (
    <FreshRecord<Squad> key={id} title={t('editSquad')} url={`/squads/${id}`}>
      {(squad) => <SquadForm squad={squad} />}
    </FreshRecord>
  );
}
