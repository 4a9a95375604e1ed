import { newChild, type Child } from '@academy/contract/directory';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { Button } from '@/components/Button';
import { choicesOf } from '@/components/choicesOf';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { FreshRecord } from '@/components/forms/FreshRecord';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { Notice } from '@/components/Notice';
import { useRouteIds } from '@/components/useRouteIds';
import { ArchivedNotice, ArchiveSection } from '@/membership/ArchiveSection';
import { ChildDataSection } from '@/privacy/ChildDataSection';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { AdultsField } from './AdultsField';
import { saveEdits } from './saveEdits';
import { usePeopleText } from './text';

function ChildForm({ child }: { child?: Child }): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const { squads } = useMe();
  const [opened] = useState(child);
  const editor = useEditor({
    schema: newChild,
    initial: {
      firstName: child?.firstName ?? '',
      lastInitial: child?.lastInitial ?? '',
      birthYear: child?.birthYear,
      squadId: child?.squadId ?? (squads.length === 1 ? squads[0]?.id : ''),
      guardianIds: child?.guardianIds ?? [],
    },
    async save(values) {
      if (opened) await saveEdits(`/children/${opened.id}`, 'guardianIds', opened, values);
      else await api.post('/children', values);
      await refreshTopics('people');
    },
  });
  const { control } = editor;
  const addSquad = (
    <Button testID="add-squad-first" look="plain" label={t('addSquad')} onPress={() => router.push('/people/squad')} />
  );
  return (
    <EditorPage editor={editor} title={t(child ? 'editChild' : 'addChild')} overline={common('people')}>
      {child && <ArchivedNotice child={child} />}
      {squads.length === 0 && <Notice tone="caution" message={t('squadFirst')} action={addSquad} />}
      <TextField control={control} name="firstName" label={t('firstName')} autoCapitalize="words" autoComplete="off" />
      <TextField
        control={control}
        name="lastInitial"
        label={t('lastInitial')}
        hint={t('lastInitialHint')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <TextField control={control} name="birthYear" label={t('birthYear')} inputMode="numeric" />
      <ChoiceField control={control} name="squadId" label={t('squad')} choices={choicesOf(squads)} />
      <AdultsField
        control={control}
        name="guardianIds"
        label={t('guardians')}
        hint={t('guardiansHint')}
        searchLabel={t('findGuardian')}
        linked={child?.guardians ?? []}
      />
      {child && !child.archivedAt && <ArchiveSection child={child} />}
      {child?.guardianIds.length === 0 && <ChildDataSection child={child} />}
    </EditorPage>
  );
}

export function ChildScreen(): ReactElement {
  const t = usePeopleText();
  const { id } = useRouteIds<{ id?: string }>();
  if (!id) return <ChildForm />;
  return (
    <FreshRecord<Child> key={id} title={t('editChild')} url={`/children/${id}`}>
      {(child) => <ChildForm child={child} />}
    </FreshRecord>
  );
}
