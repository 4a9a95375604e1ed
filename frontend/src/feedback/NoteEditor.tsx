import type { CoachedPlayer, SquadSheet } from '@academy/contract/coaching';
import type { StoryNote } from '@academy/contract/playerStory';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { FailureNotice, Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { draftOf } from './drafts';
import { DiscardButton, DraftStatus, RivalChoice } from './DraftState';
import { saveDrafts } from './draftSync';
import { useEditorText } from './editorText';
import { keepDraft, readKeptDrafts, useKeptDrafts } from './keptDrafts';
import { BLANK_NOTE, faultsOf, hasNoFaults, tidied, type Faults } from './noteContent';
import { BodyField, EventField, TitleField, TypeField } from './NoteFields';
import { LastWords, TargetsField } from './PlayerBackground';
import { PointsField } from './PointsField';
import { splitEvents } from './squadSheets';
import { StageChoice } from './StageChoice';
import { useFeedbackText } from './text';
import { usePlayerName } from './usePlayerName';
import { useShareWarnings } from './useShareWarnings';
import { useSharing } from './useSharing';

interface NoteEditorProps {
  sheet: SquadSheet;
  player: CoachedPlayer;
  draftKey: string;
  /** The note that was opened. The sheet may hold a newer copy. */
  opened?: StoryNote;
}

/** Leaving loses nothing, so it never asks. */
export function NoteEditor({ sheet, player, draftKey, opened }: NoteEditorProps): ReactElement {
  const t = useEditorText();
  const feedbackText = useFeedbackText();
  const name = usePlayerName(player);
  const [saved] = [...player.drafts, player.lastNote ?? [], opened ?? []]
    .flat()
    .filter((copy) => copy.draftKey === draftKey)
    .sort((first, second) => second.revision - first.revision);
  const shared = saved?.visibility === 'shared' ? saved : undefined;
  const draft = draftOf(player, draftKey, useKeptDrafts(), BLANK_NOTE, saved);
  const [showsFaults, setShowsFaults] = useState(false);
  const [events] = useState(() => splitEvents(sheet, Date.now()));
  const faults: Faults = showsFaults ? faultsOf(draft.values) : {};
  // A correction can undo a mistaken "Achieved", though that target is no longer open.
  const reviewed = ((shared && opened?.reviewedTargets) ?? []).map(({ targetId, text }) => ({ id: targetId, text }));
  const open = player.openTargets.filter(({ setAt }) => !shared || setAt < shared.datedAt);
  const targets = [...reviewed, ...open.filter(({ text }) => !reviewed.some((target) => target.text === text))];

  const sharing = useSharing(sheet, goBack);
  const warningsFor = useShareWarnings(sheet);
  const note = { ...draft, firstName: player.firstName };
  const save = useAction(['feedback'], async () => {
    const failure = await saveDrafts().catch((error: unknown) => error);
    const { held, refusal } = readKeptDrafts()[draftKey] ?? {};
    if (held || refusal) return;
    toast(t(failure ? 'onDeviceOffline' : 'saved'));
    goBack();
  });
  const correct = useAction(['feedback'], async (id: string) => {
    await api.patch(`/feedback/${id}`, tidied(draft.values));
    keepDraft(draftKey, null);
    goBack();
  });

  async function askToCorrect(id: string): Promise<void> {
    const warnings = warningsFor(note);
    const question = { title: t('correctTitle'), message: warnings.join('\n\n'), confirmLabel: t('saveCorrection') };
    if (warnings.length === 0 || (await askFirst({ ...question, destructive: false }))) correct.mutate(id);
  }

  /** The page behind an opened draft is that draft's own, and goes with it. */
  function leaveDiscarded(): void {
    if (opened && !shared) router.dismissTo(`/players/${player.id}`);
    else goBack();
  }

  function ifComplete(act: () => void): void {
    setShowsFaults(true);
    if (hasNoFaults(draft.values)) act();
  }

  const unshared = saved ? 'draftNote' : 'newNote';
  const [firstFault] = Object.values(faults);
  const footer = (
    <Column gap="sm">
      {!!firstFault && <FailureNotice testID="form-refusal" message={t('unfinished', { fault: firstFault })} />}
      <DraftStatus draft={draft} />
      <Row>
        <Button
          testID="save"
          style={styles.half}
          look={shared ? 'primary' : 'secondary'}
          label={t(shared ? 'saveCorrection' : 'saveDraft')}
          busy={save.isPending || correct.isPending}
          onPress={() => ifComplete(() => (shared ? void askToCorrect(shared.id) : save.mutate()))}
        />
        {!shared && (
          <Button
            testID="share-note"
            style={styles.half}
            icon="send"
            label={feedbackText('share')}
            busy={sharing.busy}
            onPress={() => ifComplete(() => void sharing.ask(note))}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <Page overline={t(shared ? 'correction' : unshared)} title={name} footer={!draft.rival && footer}>
      {draft.rival ? (
        <RivalChoice draft={draft} rival={draft.rival} targets={targets} />
      ) : (
        <Column gap="lg">
          {shared ? <Notice message={t('correctionNotice')} /> : <LastWords player={player} />}
          <TargetsField draft={draft} targets={targets} />
          <TypeField draft={draft} />
          <EventField draft={draft} events={[...events.past, ...events.coming]} />
          <TitleField draft={draft} error={faults.title} />
          <BodyField draft={draft} name={player.firstName} error={faults.body} />
          <PointsField draft={draft} kind="strengths" error={faults.strengths} />
          <PointsField draft={draft} kind="focusAreas" error={faults.focusAreas} />
          {!shared && <StageChoice player={player} current={draft.stage} />}
          <DiscardButton draft={draft} onDiscarded={leaveDiscarded} />
        </Column>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
