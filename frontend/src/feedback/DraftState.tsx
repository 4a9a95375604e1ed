import type { Feedback } from '@academy/contract/feedback';
import type { ReactElement } from 'react';
import { useIsOffline } from '@/api/reachability';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HintedHeading } from '@/components/headings';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { palette } from '@/components/theme';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import type { Draft } from './drafts';
import { discardDraft } from './draftSync';
import { useEditorText } from './editorText';
import { keepDraft, markKeptDraft } from './keptDrafts';
import type { NamedTarget } from './noteContent';
import { NoteSummary } from './NoteSummary';

/** Says where the words are: on this device alone, or saved. */
export function DraftStatus({ draft: { kept, saved } }: { draft: Draft }): ReactElement | null {
  const t = useEditorText();
  const offline = useIsOffline();
  if (!kept && saved?.visibility !== 'draft') return null;
  const waiting = offline ? 'onDeviceOffline' : 'onDevice';
  const onDevice = kept?.refusal
    ? t('onDeviceRefused', { reason: kept.refusal })
    : t(kept?.values.title.trim() ? waiting : 'onDeviceUntitled');
  const color = kept ? palette.caution : palette.good;
  return (
    <Row testID="draft-status" gap="xs">
      <Icon name={kept ? 'smartphone' : 'check'} size={16} color={color} />
      <Words kind="tag" color={color}>
        {kept ? onDevice : t('saved')}
      </Words>
    </Row>
  );
}

/** Drops a draft, or only the changes to a note that is shared. */
export function DiscardButton({ draft, onDiscarded }: { draft: Draft; onDiscarded?: () => void }): ReactElement | null {
  const t = useEditorText();
  const common = useCommonText();
  const discard = useAction(['feedback'], () => discardDraft(draft.key, draft.saved).then(onDiscarded));
  const isCorrection = draft.saved?.visibility === 'shared';
  if (!draft.kept && (isCorrection || !draft.saved)) return null;

  async function ask(): Promise<void> {
    const words = isCorrection ? common : t;
    const question = { title: words('discardTitle'), message: words('discardBody'), confirmLabel: common('discard') };
    if (await askFirst({ ...question, cancelLabel: common('keepEditing') })) discard.mutate();
  }

  return (
    <Button
      testID="discard-draft"
      look="plain"
      icon="trash-2"
      label={common('discard')}
      busy={discard.isPending}
      onPress={() => void ask()}
    />
  );
}

export function RivalChoice({
  draft,
  rival,
  targets,
}: {
  draft: Draft;
  rival: Feedback;
  targets: NamedTarget[];
}): ReactElement {
  const t = useEditorText();
  const time = useClubTime();
  const held = rival.visibility === 'shared' ? 'correction' : undefined;
  return (
    <Column testID="rival-choice">
      <Notice tone="caution" icon="copy" message={t('rival')} />
      <Card>
        <Words kind="heading">{t('mine')}</Words>
        <NoteSummary content={draft.values} targets={targets} />
        <Button
          testID="keep-mine"
          look="secondary"
          label={t('keepMine')}
          onPress={() => markKeptDraft(draft.key, { baseRevision: rival.revision, held })}
        />
      </Card>
      <Card>
        <HintedHeading
          title={t('theirs')}
          hint={t('theirsSaved', { time: time.recent(Date.parse(rival.editedAt ?? rival.datedAt)) })}
        />
        <NoteSummary content={rival} targets={targets} />
        <Button
          testID="keep-theirs"
          look="secondary"
          label={t('keepTheirs')}
          onPress={() => keepDraft(draft.key, null)}
        />
      </Card>
    </Column>
  );
}
