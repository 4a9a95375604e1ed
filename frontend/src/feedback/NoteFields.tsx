import { STAGE_GUIDES } from '@academy/contract/ageStage';
import type { RecentEvent } from '@academy/contract/coaching';
import { FEEDBACK_TYPES } from '@academy/contract/feedback';
import { countWords } from '@academy/contract/shareWarnings';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Labelled } from '@/components/forms/Labelled';
import { TextBox } from '@/components/forms/TextField';
import { Column } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useStageText } from '@/text/stages';
import type { Draft } from './drafts';
import { useEditorText } from './editorText';
import { useFeedbackText } from './text';
import { useWebRows } from './useWebRows';

interface FieldProps {
  draft: Draft;
  error?: string;
}

const EVENTS_AT_FIRST = 2;

export function TypeField({ draft }: FieldProps): ReactElement {
  const t = useEditorText();
  const feedbackText = useFeedbackText();
  return (
    <Labelled label={t('type')}>
      <Chips
        testID="field-type"
        label={t('type')}
        choices={FEEDBACK_TYPES.map((value) => ({ value, label: feedbackText(`${value}Name`) }))}
        value={draft.values.type}
        onChoose={(type) => draft.change({ type })}
      />
    </Labelled>
  );
}

export function TitleField({ draft, error }: FieldProps): ReactElement {
  const t = useEditorText();
  return (
    <Labelled label={t('title')} error={error}>
      <TextBox
        testID="field-title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        value={draft.values.title}
        onChangeText={(title) => draft.change({ title })}
      />
    </Labelled>
  );
}

export function EventField({ draft, events }: FieldProps & { events: RecentEvent[] }): ReactElement | null {
  const t = useEditorText();
  const feedbackText = useFeedbackText();
  const time = useClubTime();
  const [showAll, setShowAll] = useState(false);
  const { saved, values } = draft;
  const older =
    saved?.event && !events.some(({ id }) => id === saved.eventId) ? [{ ...saved.event, id: saved.eventId }] : [];
  const linkable = [...older, ...events];
  if (linkable.length === 0) return null;
  const offered = linkable.filter(({ id }, index) => showAll || index < EVENTS_AT_FIRST || id === values.eventId);
  const choices = offered.map(({ id, title, startAt }) => ({
    value: id,
    label: feedbackText('eventLine', { title, date: time.show(startAt, 'day') }),
  }));

  /** The event names the note, unless the coach has. */
  function link(eventId: string | null): void {
    const titleOf = (id: string | null): string => linkable.find((event) => event.id === id)?.title ?? '';
    const isUnnamed =
      !!eventId && saved?.visibility !== 'shared' && ['', titleOf(values.eventId)].includes(values.title);
    draft.change({ eventId, ...(isUnnamed && { title: titleOf(eventId) }) });
  }

  return (
    <Labelled label={t('linkedEvent')}>
      <Chips
        testID="field-event-id"
        label={t('linkedEvent')}
        choices={[{ value: null, label: t('noEvent') }, ...choices]}
        value={values.eventId}
        onChoose={link}
      />
      {offered.length < linkable.length && (
        <Button
          testID="more-events"
          style={styles.more}
          look="plain"
          label={t('moreEvents')}
          onPress={() => setShowAll(true)}
        />
      )}
    </Labelled>
  );
}

/** The body, with the prompts that suit the chosen type and the child's stage. */
export function BodyField({ draft, error, name }: FieldProps & { name: string }): ReactElement {
  const t = useEditorText();
  const stageText = useStageText();
  const { stage, values } = draft;
  const rows = useWebRows(values.body);
  return (
    <Column gap="sm">
      <Labelled
        label={t('body')}
        hint={t('wordCount', { count: countWords(values.body), guide: STAGE_GUIDES[stage].words })}
        error={error}
      >
        <TextBox
          multiline
          testID="field-body"
          label={t('body')}
          placeholder={stageText(`${stage}_voice`)}
          numberOfLines={rows}
          value={values.body}
          onChangeText={(body) => draft.change({ body })}
        />
      </Labelled>
      <Column testID="stage-prompts" gap="xs" style={styles.prompts}>
        <Words kind="overline">{t('prompts', { stage: stageText(`${stage}_name`) })}</Words>
        {stageText(`${stage}_${values.type}_prompts`, { name })
          .split('\n')
          .map((prompt) => (
            <Words key={prompt} kind="small" color={palette.navy}>
              {prompt}
            </Words>
          ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompts: { backgroundColor: palette.navyTint, borderRadius: corner.control, padding: space.md },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
