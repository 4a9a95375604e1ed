import {
  END_BEFORE_START,
  MAX_CAPACITY,
  newSession,
  type BookableSession,
  type NewSession,
  type SessionChange,
} from '@academy/contract/bookings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { TimeField } from '@/components/forms/TimeField';
import { useEditor } from '@/components/forms/useEditor';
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

/** Sending only what was edited keeps a change that another admin made meanwhile. */
function editsTo(initial: Partial<NewSession>, values: NewSession): SessionChange {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => String(value) !== String(initial[name as keyof NewSession])),
  );
}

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
      if (session) await api.patch(`/sessions/${session.id}`, editsTo(initial, values));
      else await api.post('/sessions', values);
      void refreshTopics('bookings');
    },
  });
  const { control } = editor;

  return (
    <EditorPage
      editor={editor}
      overline={t('bookings')}
      title={t(session ? 'editSession' : 'newSession')}
      onSaved={() => (router.canGoBack() ? router.back() : router.replace('/bookings'))}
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
        choices={me.squads.map(({ id, name }) => ({ value: id, label: name }))}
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
