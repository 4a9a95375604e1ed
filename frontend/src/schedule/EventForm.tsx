import { EVENT_KINDS, newEvent, timeOrderProblem, type ClubEvent } from '@academy/contract/events';
import { managedSquads } from '@academy/contract/people';
import { MAX_LEAD_MIN } from '@academy/contract/preferences';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { changedFields } from '@/components/forms/changedFields';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { TimeField } from '@/components/forms/TimeField';
import { useEditor } from '@/components/forms/useEditor';
import { useFollowStart } from '@/components/forms/useFollowStart';
import { Notice } from '@/components/Notice';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { useScheduleText } from './text';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const USUAL_LEADS = [0, 30, HOUR_MIN, 2 * HOUR_MIN, 4 * HOUR_MIN, DAY_MIN, 2 * DAY_MIN, MAX_LEAD_MIN];

const orderedEvent = newEvent.test((event, { createError }) => {
  const problem = event.startAt && event.endAt ? timeOrderProblem(event) : null;
  return !problem || createError({ path: problem.field, message: problem.message });
});

export function EventForm({ event }: { event?: ClubEvent }): ReactElement {
  const t = useScheduleText();
  const common = useCommonText();
  const me = useMe();
  const [original] = useState(event);
  const squads = managedSquads(me).map(({ id, name }) => ({ value: id, label: name }));
  const editor = useEditor({
    schema: orderedEvent,
    initial: original
      ? newEvent.cast(original, { stripUnknown: true })
      : {
          ...newEvent.getDefault(),
          kind: 'training',
          title: '',
          venueName: '',
          squadIds: squads.length === 1 ? squads.map(({ value }) => value) : [],
        },
    async save(values) {
      if (original) await api.patch(`/events/${original.id}`, changedFields<typeof values>(original, values));
      else await api.post('/events', values);
      void refreshTopics('events');
    },
  });
  const { control } = editor;
  const kind = useWatch({ control, name: 'kind' });
  useFollowStart(editor.form);

  function leadLabel(minutes: number): string {
    if (minutes === 0) return t('atTheStart');
    if (minutes % DAY_MIN === 0) return t('leadDays', { count: minutes / DAY_MIN });
    return minutes % HOUR_MIN === 0
      ? t('leadHours', { count: minutes / HOUR_MIN })
      : t('leadMinutes', { count: minutes });
  }
  const leads = [...new Set([...USUAL_LEADS, original?.reminderLeadMin ?? 0])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: leadLabel(value) }));

  return (
    <EditorPage
      editor={editor}
      overline={t('schedule')}
      title={t(original ? 'editEvent' : 'newEvent')}
      onSaved={() => (router.canGoBack() ? router.back() : router.replace('/schedule'))}
    >
      {original && <Notice icon="bell" message={t('editNotice')} />}
      <ChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        choices={EVENT_KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <TextField control={control} name="title" label={t('title')} placeholder={t(`${kind}Example`)} />
      <ChoiceField control={control} name="squadIds" label={t('squads')} choices={squads} />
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
        name="venueAddress"
        label={t('optional', { label: t('venueAddress') })}
        hint={t('venueAddressHint')}
      />
      <TextField control={control} name="notes" label={t('optional', { label: t('kitNotes') })} multiline />
      <TimeField
        control={control}
        name="rsvpDeadline"
        label={t('optional', { label: t('deadline') })}
        hint={t('deadlineHint')}
        optional
      />
      <ChoiceField
        control={control}
        name="reminderLeadMin"
        label={t('lead')}
        hint={t('leadHint')}
        choices={[{ value: null, label: t('leadDefault') }, ...leads]}
      />
    </EditorPage>
  );
}
