import { EVENT_KINDS, newEvent, timeOrderProblem, type ClubEvent } from '@academy/contract/events';
import { managedSquads } from '@academy/contract/people';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { choicesOf } from '@/components/choicesOf';
import { changedFields } from '@/components/forms/changedFields';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { TimeField } from '@/components/forms/TimeField';
import { useEditor } from '@/components/forms/useEditor';
import { useFollowStart } from '@/components/forms/useFollowStart';
import { goBackOr } from '@/components/goBack';
import { Notice } from '@/components/Notice';
import { leadChoices } from '@/reminders/leadChoices';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { useScheduleText } from './text';

const orderedEvent = newEvent.test((event, { createError }) => {
  const problem = event.startAt && event.endAt ? timeOrderProblem(event) : null;
  return !problem || createError({ path: problem.field, message: problem.message });
});

export function EventForm({ event }: { event?: ClubEvent }): ReactElement {
  const t = useScheduleText();
  const common = useCommonText();
  const me = useMe();
  const [original] = useState(event);
  const squads = choicesOf(managedSquads(me));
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

  const leads = leadChoices(original?.reminderLeadMin ?? 0, t('atTheStart'));

  return (
    <EditorPage
      editor={editor}
      overline={t('schedule')}
      title={t(original ? 'editEvent' : 'newEvent')}
      onSaved={() => goBackOr('/schedule')}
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
