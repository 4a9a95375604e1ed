import { MAX_POINTS } from '@academy/contract/feedback';
import { phraseWithin, plainWords, type PointKind } from '@academy/contract/phrases';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { fieldTestId, Labelled } from '@/components/forms/Labelled';
import { TextBox } from '@/components/forms/TextField';
import { Column, Row } from '@/components/Stack';
import { TOUCH_SIZE } from '@/components/theme';
import { Words } from '@/components/Words';
import { PhraseDialog } from '@/phrases/PhraseDialog';
import { PhrasePicker } from '@/phrases/PhrasePicker';
import { usePhrases } from '@/phrases/queries';
import { usePhraseText } from '@/phrases/text';
import { useStageText } from '@/text/stages';
import type { Draft } from './drafts';
import { useEditorText } from './editorText';
import { useFeedbackText } from './text';
import { useWebRows } from './useWebRows';

interface PointsProps {
  draft: Draft;
  kind: PointKind;
}

interface PointBoxProps extends PointsProps {
  index: number;
  /** Null removes the box. */
  onChange: (text: string | null) => void;
}

function PointBox({ draft, kind, index, onChange }: PointBoxProps): ReactElement {
  const t = useEditorText();
  const phraseText = usePhraseText();
  const bank = usePhrases().data ?? [];
  const [saving, setSaving] = useState(false);
  const text = draft.values[kind][index] ?? '';
  const label = t(`${kind}Box`, { number: index + 1 });
  const testID = fieldTestId(`${kind}.${index}`);
  const suited = bank.filter(({ stage }) => stage === draft.stage);
  const guide = phraseWithin([...(draft.saved?.pointGuides ?? []), ...suited, ...bank], kind, text);
  const isNew = !!text.trim() && !suited.some((phrase) => plainWords(phrase.text) === plainWords(text));
  const rows = useWebRows(text);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <TextBox
          multiline
          submitBehavior="blurAndSubmit"
          label={label}
          placeholder={t('pointPlaceholder')}
          testID={testID}
          value={text}
          onChangeText={(typed) => onChange(typed.replace(/\n/g, ' '))}
          numberOfLines={rows}
          style={styles.box}
        />
        {(!!text || index > 0) && (
          <IconButton
            testID={`${testID}-remove`}
            icon="x"
            label={t('removePoint', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {!!guide?.tryAtHome && <Words kind="small">{phraseText('tryAtHome', { idea: guide.tryAtHome })}</Words>}
      {isNew && (
        <Button
          testID={`${testID}-save`}
          look="plain"
          icon="bookmark"
          style={styles.link}
          label={phraseText('saveAsOwn')}
          onPress={() => setSaving(true)}
        />
      )}
      {saving && (
        <PhraseDialog
          start={{ ...(guide && { corner: guide.corner, tryAtHome: guide.tryAtHome }), stage: draft.stage, kind, text }}
          onClose={() => setSaving(false)}
        />
      )}
    </Column>
  );
}

/** The phrases show while the last box is empty, so each tap folds them away and brings the next part under the thumb. */
export function PointsField({
  draft,
  kind,
  error,
  onPicked,
}: PointsProps & { error?: string; onPicked?: () => void }): ReactElement {
  const t = useEditorText();
  const feedbackText = useFeedbackText();
  const stageText = useStageText();
  const points = draft.values[kind];
  const [opened, setOpened] = useState(1);
  const boxes = Array.from({ length: Math.max(opened, points.length) }, (_box, index) => points[index] ?? '');
  const isPicking = !boxes.at(-1);

  function change(at: number, text: string | null): void {
    const changed = boxes.flatMap((point, index) => (index === at ? (text ?? []) : point));
    setOpened(Math.max(1, changed.length));
    draft.change({ [kind]: changed.some(Boolean) ? changed : [] });
  }

  function pick(text: string): void {
    onPicked?.();
    change(boxes.length - 1, text);
  }

  return (
    <Labelled label={feedbackText(kind)} error={error}>
      {isPicking && (
        <Words kind="small">{kind === 'strengths' ? t('strengthsHint') : stageText(`${draft.stage}_focus`)}</Words>
      )}
      <Column gap="sm">
        {boxes.map((_point, index) => (
          <PointBox key={index} draft={draft} kind={kind} index={index} onChange={(text) => change(index, text)} />
        ))}
        {isPicking && <PhrasePicker kind={kind} stage={draft.stage} taken={points} onPick={pick} />}
      </Column>
      {!isPicking && boxes.length < MAX_POINTS && (
        <Button
          testID={`${fieldTestId(kind)}-more`}
          look="plain"
          icon="plus"
          style={styles.link}
          label={t(`${kind}More`)}
          onPress={() => setOpened(boxes.length + 1)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: TOUCH_SIZE },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
