import { STAGE_GUIDES, type AgeStage } from '@academy/contract/ageStage';
import type { Feedback, FeedbackForm } from '@academy/contract/feedback';
import type { PointKind } from '@academy/contract/phrases';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { fieldTestId, Labelled } from '@/components/forms/Labelled';
import { TextBox, TextField } from '@/components/forms/TextField';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { PhrasePicker } from './PhrasePicker';
import { useLinkableEvents } from './queries';
import { useStageText } from './stageText';
import { useFeedbackText } from './text';

interface InForm {
  control: Control<FeedbackForm>;
}

interface PointsProps extends InForm {
  kind: PointKind;
  stage: AgeStage;
}

const EVENTS_AT_FIRST = 2;

export function EventField({ control, squadId, note }: InForm & { squadId: string; note?: Feedback }): ReactElement {
  const t = useFeedbackText();
  const time = useClubTime();
  const { data = [], error } = useLinkableEvents(squadId);
  const [showAll, setShowAll] = useState(false);
  const chosenId = useWatch({ control, name: 'eventId' });
  const linked =
    note?.event && !data.some(({ id }) => id === note.eventId) ? [{ ...note.event, id: note.eventId }] : [];
  const events = [...linked, ...data];
  const offered = events.filter(({ id }, index) => showAll || index < EVENTS_AT_FIRST || id === chosenId);
  const choices = offered.map(({ id, title, startAt }) => ({
    value: id,
    label: t('eventLine', { title, date: time.show(startAt, 'day') }),
  }));
  return (
    <Column gap="xs">
      <ChoiceField
        control={control}
        name="eventId"
        label={t('linkedEvent')}
        hint={error && data.length === 0 ? t('eventsUnavailable') : undefined}
        choices={[{ value: null, label: t('noEvent') }, ...choices]}
      />
      {offered.length < events.length && (
        <Button
          testID="more-events"
          style={styles.more}
          look="plain"
          label={t('moreEvents')}
          onPress={() => setShowAll(true)}
        />
      )}
    </Column>
  );
}

/** The body, under the prompts that suit the chosen type and the child's stage. */
export function BodyField({ control, stage, name }: InForm & { stage: AgeStage; name: string }): ReactElement {
  const t = useFeedbackText();
  const stageText = useStageText();
  const [type, body] = useWatch({ control, name: ['type', 'body'] });
  const prompts = stageText(`${stage}_${type}_prompts`, { name }).split('\n');
  const count = body.split(/\s+/).filter(Boolean).length;
  return (
    <>
      <Column testID="stage-prompts" gap="sm" style={styles.prompts}>
        <Words kind="overline">{stageText(`${stage}_name`)}</Words>
        <Words kind="label" color={palette.navy}>
          {stageText(`${stage}_voice`)}
        </Words>
        {prompts.map((prompt) => (
          <Row key={prompt} style={styles.prompt}>
            <Words kind="small" aria-hidden style={styles.bullet}>
              •
            </Words>
            <Words kind="small">{prompt}</Words>
          </Row>
        ))}
      </Column>
      <TextField
        control={control}
        name="body"
        label={t('body')}
        hint={t('wordCount', { count, guide: STAGE_GUIDES[stage].words })}
        multiline
      />
    </>
  );
}

function PointBox({
  control,
  kind,
  stage,
  index,
  points,
}: PointsProps & { index: number; points: string[] }): ReactElement {
  const t = useFeedbackText();
  const {
    field: { ref, name, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `${kind}.${index}` });
  const label = t(`${kind}Box`, { number: index + 1 });
  return (
    <>
      <TextBox
        ref={ref}
        label={label}
        placeholder={label}
        testID={fieldTestId(name)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {error && (
        <Words kind="label" role="alert" color={palette.bad}>
          {error.message}
        </Words>
      )}
      {index === points.indexOf('') && <PhrasePicker kind={kind} stage={stage} taken={points} onPick={onChange} />}
    </>
  );
}

/** Offers one empty box after the last filled one, up to the limit. */
export function PointsField({ control, kind, stage, hint }: PointsProps & { hint: string }): ReactElement {
  const t = useFeedbackText();
  const points = useWatch({ control, name: kind });
  const filled = Math.max(0, ...points.map((point, index) => (point ? index + 1 : 0)));
  return (
    <Labelled label={t(kind)} hint={hint}>
      {points.slice(0, filled + 1).map((_point, index) => (
        <PointBox key={index} control={control} kind={kind} stage={stage} index={index} points={points} />
      ))}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  prompts: { backgroundColor: palette.navyTint, borderRadius: corner.control, padding: space.lg },
  more: { alignSelf: 'flex-start' },
  prompt: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
