import { clubDetails } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { NotLoaded } from '@/components/states';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { SearchBox } from './SearchBox';
import { usePeopleText } from './text';

const SUGGESTIONS = 8;

const spoken = (zone: string): string => zone.replaceAll('_', ' ');

export function ClubScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const { club } = useMe();
  const editor = useEditor({
    schema: clubDetails,
    initial: { name: club.name, timeZone: club.zone.name },
    async save(values) {
      await api.patch('/club', values);
      await refreshTopics('people');
    },
  });
  const { control } = editor;
  const chosen = useWatch({ control, name: 'timeZone' });
  const zones = useRecord<Paged<string>>('people', '/club/time-zones');
  const [typed, setTyped] = useState('');
  const search = spoken(typed).trim().toLowerCase();
  const matches = search ? zones.data?.items.filter((zone) => spoken(zone).toLowerCase().includes(search)) : [];
  const offered = new Set([club.zone.name, ...(matches ?? []).slice(0, SUGGESTIONS), chosen]);

  return (
    <EditorPage editor={editor} title={t('club')} overline={common('people')}>
      <TextField control={control} name="name" label={t('clubName')} autoCapitalize="words" autoComplete="off" />
      <ChoiceField
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        choices={[...offered].map((value) => ({ value, label: spoken(value) }))}
      />
      <SearchBox testID="zone-search" label={t('findZone')} value={typed} onChangeText={setTyped} />
      {!matches && <NotLoaded query={zones} />}
      {!!search && matches?.length === 0 && <Words kind="small">{t('noMatch', { search })}</Words>}
    </EditorPage>
  );
}
