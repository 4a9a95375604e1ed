import { FEEDBACK_TYPES, FEEDBACK_VISIBILITIES, type Feedback, type Player } from '@academy/contract/feedback';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsOffline } from '@/api/reachability';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/dialogs';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/Notice';
import { useCommonText } from '@/text/common';
import { BodyField, EventField, PointsField } from './EditorFields';
import { useStageText } from './stageText';
import { useFeedbackText } from './text';
import { useFeedbackEditor } from './useFeedbackEditor';
import { usePlayerName } from './usePlayerName';

function KeptNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const t = useFeedbackText();
  const common = useCommonText();
  const offline = useIsOffline();

  async function askToDiscard(): Promise<void> {
    const question = { title: common('discardTitle'), message: common('discardBody'), confirmLabel: common('discard') };
    if (await askFirst({ ...question, cancelLabel: common('keepEditing') })) onDiscard();
  }

  return (
    <Notice
      testID="kept-on-device"
      tone={offline ? 'caution' : 'neutral'}
      icon={offline ? 'wifi-off' : 'smartphone'}
      message={t(offline ? 'keptOffline' : 'keptOnDevice')}
      action={
        <Button testID="discard-kept" look="plain" label={common('discard')} onPress={() => void askToDiscard()} />
      }
    />
  );
}

export function NoteEditor({ player, note }: { player: Player; note?: Feedback }): ReactElement {
  const t = useFeedbackText();
  const stageText = useStageText();
  const editor = useFeedbackEditor(player, note);
  const { control } = editor;
  const name = usePlayerName(player);
  const visibility = useWatch({ control, name: 'visibility' });
  const stage = note?.stage ?? player.stage;
  const isCorrection = note?.visibility === 'shared';
  const draftAction = visibility === 'shared' ? 'share' : 'saveDraft';

  return (
    <EditorPage
      editor={editor}
      overline={name}
      title={t('feedback')}
      saveLabel={t(isCorrection ? 'saveCorrection' : draftAction)}
    >
      {isCorrection && <Notice message={t('correctionNotice')} />}
      <ChoiceField
        control={control}
        name="type"
        label={t('type')}
        choices={FEEDBACK_TYPES.map((value) => ({ value, label: t(`${value}Name`) }))}
      />
      <EventField control={control} squadId={player.squadId} note={note} />
      <TextField control={control} name="title" label={t('title')} />
      <BodyField control={control} stage={stage} name={player.firstName} />
      <PointsField control={control} kind="strengths" stage={stage} hint={t('strengthsHint')} />
      <PointsField control={control} kind="focusAreas" stage={stage} hint={stageText(`${stage}_focus`)} />
      {!isCorrection && (
        <ChoiceField
          control={control}
          name="visibility"
          label={t('visibility')}
          hint={t(`${visibility}Hint`)}
          choices={FEEDBACK_VISIBILITIES.map((value) => ({ value, label: t(value) }))}
        />
      )}
      {editor.kept && <KeptNotice onDiscard={editor.discard} />}
    </EditorPage>
  );
}
