import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/Badges';
import { Button, IconButton } from '@/components/Button';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { Blank } from '@/components/states';
import { Words } from '@/components/Words';
import { DiscardButton, DraftStatus, RivalChoice } from '@/feedback/DraftState';
import { faultsOf } from '@/feedback/noteContent';
import { BodyField, TitleField, TypeField } from '@/feedback/NoteFields';
import { LastWords, TargetsField } from '@/feedback/PlayerBackground';
import { PointsField } from '@/feedback/PointsField';
import { StageChoice } from '@/feedback/StageChoice';
import { useFeedbackText } from '@/feedback/text';
import { usePlayerName } from '@/feedback/usePlayerName';
import { ANSWER_LOOKS } from '@/schedule/looks';
import { Progress } from './Progress';
import type { Step } from './steps';
import { useRoundText } from './text';

interface RoundStepProps {
  overline: string;
  steps: Step[];
  step: Step;
  /** Without a step, to the preview. */
  goTo: (step?: Step) => void;
}

function AlreadyShared({ step: { player, draft } }: { step: Step }): ReactElement {
  const t = useRoundText();
  return (
    <Blank
      icon="check"
      title={t('alreadyShared', { name: player.firstName })}
      hint={t(draft.kept ? 'unsentWords' : 'alreadySharedHint')}
      action={
        <Button
          testID="open-player"
          look="secondary"
          label={t('openPlayer')}
          onPress={() => router.push(`/players/${player.id}`)}
        />
      }
    />
  );
}

function StepFields({ step: { player, draft } }: { step: Step }): ReactElement {
  const t = useRoundText();
  const feedbackText = useFeedbackText();
  const faults = faultsOf(draft.values);
  const [showsDetails, setShowsDetails] = useState(!!faults.title);
  const { type, title, body } = draft.values;
  return (
    <Column gap="md">
      <LastWords player={player} />
      <TargetsField draft={draft} targets={player.openTargets} />
      <PointsField draft={draft} kind="strengths" error={faults.strengths} />
      <PointsField draft={draft} kind="focusAreas" error={faults.focusAreas} />
      <BodyField draft={draft} name={player.firstName} error={body.trim() ? faults.body : undefined} />
      {showsDetails ? (
        <>
          <TypeField draft={draft} />
          <TitleField draft={draft} error={faults.title} />
        </>
      ) : (
        <Row>
          <Words testID="note-details" kind="small" style={styles.fill}>
            {t('details', { type: feedbackText(`${type}Name`), title })}
          </Words>
          <Button testID="edit-details" look="plain" label={t('editDetails')} onPress={() => setShowsDetails(true)} />
        </Row>
      )}
      <StageChoice player={player} />
      <DiscardButton draft={draft} />
    </Column>
  );
}

/** One child. The name stays above and the way on stays under the thumb, however far the note scrolls. */
export function RoundStep({ overline, steps, step, goTo }: RoundStepProps): ReactElement {
  const t = useRoundText();
  const { player, draft, state, standing } = step;
  const index = steps.indexOf(step);
  const [previous, next] = [steps[index - 1], steps[index + 1]];
  const onward = state === 'blank' ? 'skip' : 'next';
  const footer = (
    <Column gap="sm">
      {state !== 'shared' && <DraftStatus draft={draft} />}
      <Progress steps={steps} current={step} />
      <Row>
        <IconButton
          testID="round-previous"
          icon="arrow-left"
          label={t('previous')}
          disabled={!previous}
          onPress={() => goTo(previous)}
        />
        <Button
          testID="round-next"
          style={styles.fill}
          look={next && state === 'blank' ? 'secondary' : 'primary'}
          label={next ? t(onward, { name: next.player.firstName }) : t('reviewAll')}
          onPress={() => goTo(next)}
        />
      </Row>
    </Column>
  );
  return (
    <Page
      overline={overline}
      title={usePlayerName(player)}
      action={<Button testID="round-review" look="secondary" label={t('review')} onPress={() => goTo()} />}
      footer={footer}
    >
      {!!standing && standing !== 'going' && (
        <Row>
          <Pill label={t(standing)} {...ANSWER_LOOKS[standing]} />
        </Row>
      )}
      {state === 'shared' && <AlreadyShared step={step} />}
      {state !== 'shared' &&
        (draft.rival ? (
          <RivalChoice draft={draft} rival={draft.rival} targets={player.openTargets} />
        ) : (
          <StepFields step={step} />
        ))}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
