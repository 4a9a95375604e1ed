import { POINT_KINDS, type PointKind } from '@academy/contract/phrases';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Pill } from '@/components/Badges';
import { Button, IconButton } from '@/components/Button';
import { ANSWER_LOOKS } from '@/components/eventLooks';
import { Page, pageColumn } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { Blank } from '@/components/states';
import { FormScroller } from '@/device/FormScroller';
import { useIsKeyboardOpen } from '@/device/keyboard';
import { DiscardButton, DraftStatus, RivalChoice } from '@/feedback/DraftState';
import { faultsOf } from '@/feedback/noteContent';
import { BodyField, TitleField, TypeField } from '@/feedback/NoteFields';
import { LastWords, TargetsField } from '@/feedback/PlayerBackground';
import { PointsField } from '@/feedback/PointsField';
import { SettingLine } from '@/feedback/SettingLine';
import { StageChoice } from '@/feedback/StageChoice';
import { useFeedbackText } from '@/feedback/text';
import { usePlayerName } from '@/feedback/usePlayerName';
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

function StepFields({
  step: { player, draft },
  scrollTo,
}: {
  step: Step;
  scrollTo: (y: number) => void;
}): ReactElement {
  const feedbackText = useFeedbackText();
  const faults = faultsOf(draft.values);
  const [showsDetails, setShowsDetails] = useState(!!faults.title);
  const { type, title, body } = draft.values;
  const picked = useRef<PointKind | null>(null);

  /** Once the phrases have folded away, the choice moves to the top and the next part comes into view. */
  function follow(kind: PointKind, y: number): void {
    if (picked.current !== kind) return;
    picked.current = null;
    scrollTo(y);
  }

  return (
    <>
      <LastWords player={player} />
      <TargetsField draft={draft} targets={player.openTargets} />
      {POINT_KINDS.map((kind) => (
        <View key={kind} onLayout={({ nativeEvent }) => follow(kind, nativeEvent.layout.y)}>
          <PointsField draft={draft} kind={kind} error={faults[kind]} onPicked={() => void (picked.current = kind)} />
        </View>
      ))}
      <BodyField draft={draft} name={player.firstName} error={body.trim() ? faults.body : undefined} />
      {showsDetails && (
        <>
          <TypeField draft={draft} />
          <TitleField draft={draft} error={faults.title} />
        </>
      )}
      <View>
        {!showsDetails && (
          <SettingLine
            testID="edit-details"
            text={feedbackText('typeAndTitle', { type: feedbackText(`${type}Name`), title })}
            onPress={() => setShowsDetails(true)}
          />
        )}
        <StageChoice player={player} current={draft.stage} />
      </View>
      <DiscardButton draft={draft} />
    </>
  );
}

/** One child. The name stays above and the way on stays under the thumb, however far the note scrolls. */
export function RoundStep({ overline, steps, step, goTo }: RoundStepProps): ReactElement {
  const t = useRoundText();
  const { player, draft, state, standing } = step;
  const scroller = useRef<ScrollView>(null);
  const typing = useIsKeyboardOpen();
  const index = steps.indexOf(step);
  const [previous, next] = [steps[index - 1], steps[index + 1]];
  const onward = state === 'blank' ? 'skip' : 'next';
  const footer = (
    <Column gap="sm">
      {state !== 'shared' && <DraftStatus draft={draft} />}
      {!typing && <Progress steps={steps} current={step} />}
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
          lines={1}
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
      scroll={false}
    >
      <FormScroller ref={scroller} tabIndex={0} contentContainerStyle={pageColumn}>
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
            <StepFields step={step} scrollTo={(y) => scroller.current?.scrollTo({ y })} />
          ))}
      </FormScroller>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
