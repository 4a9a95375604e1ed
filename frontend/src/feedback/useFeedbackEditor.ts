import { feedbackForm, MAX_POINTS, type Feedback, type FeedbackForm, type Player } from '@academy/contract/feedback';
import { useEffect, useState } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useEditor, type Editor } from '@/components/forms/useEditor';
import { toast } from '@/components/toast';
import { keepDraft, readKeptDraft, useHasKeptDraft } from './keptDrafts';
import { useFeedbackText } from './text';
import { useSharing } from './useSharing';

export interface FeedbackEditor extends Editor<FeedbackForm> {
  /** Whether the device holds typing that the server does not. */
  kept: boolean;
  discard(): void;
}

function boxes(points: string[] = []): string[] {
  return Array.from({ length: MAX_POINTS }, (_box, index) => points[index] ?? '');
}

function formOf(note: Feedback | undefined): FeedbackForm {
  return {
    type: note?.type ?? 'reflection',
    eventId: note?.eventId ?? null,
    title: note?.title ?? '',
    body: note?.body ?? '',
    strengths: boxes(note?.strengths),
    focusAreas: boxes(note?.focusAreas),
    visibility: note?.visibility ?? 'draft',
  };
}

export function useFeedbackEditor(player: Player, note: Feedback | undefined): FeedbackEditor {
  const t = useFeedbackText();
  const subject = note?.id ?? player.id;
  const isCorrection = note?.visibility === 'shared';
  const sharing = useSharing(player, note?.stage ?? player.stage, !isCorrection);
  const [initial] = useState(() => readKeptDraft(subject) ?? formOf(note));

  async function save(values: FeedbackForm): Promise<void> {
    const fields = {
      ...values,
      strengths: values.strengths.filter(Boolean),
      focusAreas: values.focusAreas.filter(Boolean),
      // What was kept here may date from before another device shared the note.
      visibility: isCorrection ? 'shared' : values.visibility,
    };
    await (note ? api.patch(`/feedback/${note.id}`, fields) : api.post('/feedback', { ...fields, childId: player.id }));
    keepDraft(subject, null);
    if (fields.visibility === 'draft') toast(t('draftSaved'));
    else if (!isCorrection) sharing.announce();
    void refreshTopics('feedback');
  }

  const editor = useEditor({ schema: feedbackForm, initial, save });
  const { form, saved } = editor;
  const onServer = JSON.stringify(formOf(note));
  useEffect(() => {
    if (saved) return undefined;
    const typing = form.watch((_values, { type }) => {
      if (type !== 'change') return;
      const values = form.getValues();
      keepDraft(subject, JSON.stringify(values) === onServer ? null : values, player.id);
    });
    return typing.unsubscribe;
  }, [form, subject, onServer, saved, player.id]);

  async function submit(): Promise<void> {
    const shares = !isCorrection && form.getValues('visibility') === 'shared';
    if (shares && feedbackForm.isValidSync(form.getValues()) && !(await sharing.confirm(form.getValues()))) return;
    editor.submit();
  }

  return {
    ...editor,
    // Leaving loses nothing, so there is nothing to ask.
    unsaved: false,
    kept: useHasKeptDraft(subject),
    submit: () => void submit(),
    discard() {
      form.reset(formOf(note));
      keepDraft(subject, null);
    },
  };
}
