import {
  END_BEFORE_START,
  MAX_CAPACITY,
  newSession,
  type BookableSession,
  type NewSession,
} from '@academy/contract/bookings';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { choicesOf } from '@/components/choicesOf';
import { changedFields } from '@/components/forms/changedFields';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { TimeField } from '@/components/forms/TimeField';
import { useEditor } from '@/components/forms/useEditor';
import { useFollowStart } from '@/components/forms/useFollowStart';
import { goBackOr } from '@/components/goBack';
import { Page } from '@/components/Page';
import { Blank, NotLoaded, shownData } from '@/components/states';
import { useRouteIds } from '@/components/useRouteIds';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { useBookingsText } from './text';

const orderedSession = newSession.test(
  ({ startAt, endAt }, { createError }) =>
    !startAt || !endAt || startAt < endAt || createError({ path: 'endAt', message: END_BEFORE_START }),
);

const BLANK: Partial<NewSession> = { title: '', description: '', venueName: '', squadIds: [], status: 'open' };

function SessionForm({ session }: { session?: BookableSession }): ReactElement {
  const t = useBookingsText();
  const common = useCommonText();
  const me = useMe();
  const [initial] = useState<Partial<NewSession>>(() =>
    session ? newSession.cast({ ...session, squadIds: session.squadIds ?? [] }, { stripUnknown: true }) : BLANK,
  );
  const editor = useEditor({
    schema: orderedSession,
    initial,
    async save(values) {
      if (session) await api.patch(`/sessions/${session.id}`, changedFields(initial, values));
      else await api.post('/sessions', values);
      void refreshTopics('bookings');
    },
  });
  const { control } = editor;
  useFollowStart(editor.form);

  return (
    <EditorPage
      editor={editor}
      overline={t('bookings')}
      title={t(session ? 'editSession' : 'newSession')}
      onSaved={() => goBackOr('/bookings')}
    >
      <TextField control={control} name="title" label={t('title')} />
      <TextField control={control} name="description" label={t('description')} multiline />
      <TimeField
        control={control}
        name="startAt"
        label={t('start')}
        hint={common('clubTime', { zone: me.club.zone.name })}
      />
      <TimeField control={control} name="endAt" label={t('end')} />
      <TextField control={control} name="venueName" label={t('venueName')} />
      <TextField
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint', { max: MAX_CAPACITY })}
        inputMode="numeric"
      />
      <ChoiceField
        control={control}
        name="squadIds"
        label={t('squads')}
        hint={t('squadsHint')}
        choices={choicesOf(me.squads)}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('status')}
        hint={t('statusHint')}
        choices={(['open', 'closed'] as const).map((value) => ({ value, label: t(value) }))}
      />
    </EditorPage>
  );
}

export function SessionEditorScreen(): ReactElement {
  const t = useBookingsText();
  const { id } = useRouteIds<{ id?: string }>();
  const query = useRecord<BookableSession>('bookings', id ? `/sessions/${id}` : null);
  const session = shownData(query);
  if (!id) return <SessionForm />;
  if (session && session.status !== 'cancelled') return <SessionForm session={session} />;
  return (
    <Page title={t('editSession')}>
      {session ? <Blank icon="lock" title={t('notEditable')} /> : <NotLoaded query={query} />}
    </Page>
  );
}
