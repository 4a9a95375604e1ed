import { CORNERS, phraseInput, type PhraseInput } from '@academy/contract/phrases';
import { useState, type ReactElement } from 'react';
import { queryClient } from '@/api/cache';
import { api } from '@/api/client';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/Toggle';
import { useEditor } from '@/components/forms/useEditor';
import { FailureNotice } from '@/components/Notice';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { useStageText } from '@/text/stages';
import { usePhraseText } from './text';

export type PhraseStart = Pick<PhraseInput, 'stage' | 'kind'> & Partial<PhraseInput> & { id?: string };

/** Adds a phrase, or with an `id` changes or removes one. It asks within itself, as iOS shows one modal at a time. */
export function PhraseDialog({ start, onClose }: { start: PhraseStart; onClose: () => void }): ReactElement {
  const t = usePhraseText();
  const common = useCommonText();
  const stageText = useStageText();
  const [asking, setAsking] = useState<'remove' | 'discard' | null>(null);
  const { id, ...initial } = start;
  const editor = useEditor({
    schema: phraseInput,
    initial: { text: '', tryAtHome: '', corner: 'technical', forGoalkeepers: false, ...initial },
    async save(values) {
      await (id ? api.put(`/phrases/${id}`, values) : api.post('/phrases', values));
      await queryClient.invalidateQueries({ queryKey: ['feedback', 'phrases'] });
      toast(t('saved'));
      onClose();
    },
  });
  const remove = useAction(['feedback'], () => api.delete(`/phrases/${id}`).then(onClose));
  const leave = (): void => (editor.unsaved ? setAsking('discard') : onClose());
  const { control } = editor;

  if (asking) {
    const removing = asking === 'remove';
    return (
      <Dialog title={removing ? t('removeTitle') : common('discardTitle')} onClose={() => setAsking(null)}>
        <Words>{removing ? t('removeBody') : common('discardBody')}</Words>
        <Button
          testID="confirm-yes"
          look="danger"
          label={removing ? t('remove') : common('discard')}
          busy={remove.isPending}
          onPress={removing ? () => remove.mutate() : onClose}
        />
        <Button testID="confirm-no" look="secondary" label={common('keepEditing')} onPress={() => setAsking(null)} />
      </Dialog>
    );
  }
  return (
    <Dialog title={t(`${start.kind}Title`, { stage: stageText(`${start.stage}_name`) })} onClose={leave}>
      <TextField control={control} name="text" label={t('text')} hint={t('textHint')} />
      {start.kind === 'focusAreas' && <TextField control={control} name="tryAtHome" label={t('idea')} multiline />}
      <ChoiceField
        control={control}
        name="corner"
        label={t('corner')}
        choices={CORNERS.map((value) => ({ value, label: t(value) }))}
      />
      <ToggleField control={control} name="forGoalkeepers" label={t('forGoalkeepers')} />
      <FailureNotice message={editor.refusal} />
      <Button testID="save-phrase" label={common('save')} busy={editor.busy} onPress={editor.submit} />
      {!!id && <Button testID="remove-phrase" look="danger" label={t('remove')} onPress={() => setAsking('remove')} />}
      <Button testID="cancel-phrase" look="secondary" label={common('cancel')} onPress={leave} />
    </Dialog>
  );
}
