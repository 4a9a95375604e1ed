import { clubDetails } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { Notice } from '@/components/Notice';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { usePeopleText } from './text';
import { TimeZoneField } from './TimeZoneField';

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
  const zones = useRecord<Paged<string>>('people', '/club/time-zones').data?.items ?? [];

  return (
    <EditorPage editor={editor} title={t('club')} overline={common('people')}>
      <TextField control={control} name="name" label={t('clubName')} autoCapitalize="words" autoComplete="off" />
      <TimeZoneField control={control} name="timeZone" zones={zones} />
      {chosen !== club.zone.name && zones.includes(chosen) && <Notice tone="caution" message={t('zoneChanged')} />}
    </EditorPage>
  );
}
