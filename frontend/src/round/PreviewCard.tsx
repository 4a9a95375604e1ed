import { childName } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { Medallion } from '@/components/Badges';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Toggle } from '@/components/forms/Toggle';
import { FailureNotice, Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { faultsOf } from '@/feedback/noteContent';
import { NoteSummary } from '@/feedback/NoteSummary';
import { usePlayerName } from '@/feedback/usePlayerName';
import type { Step } from './steps';
import { useRoundText } from './text';

interface PreviewCardProps {
  step: Step;
  warnings: string[];
  isIncluded: boolean;
  onInclude: (isIncluded: boolean) => void;
  onEdit: () => void;
}

export function PreviewCard({
  step: { player, draft, state },
  warnings,
  isIncluded,
  onInclude,
  onEdit,
}: PreviewCardProps): ReactElement {
  const t = useRoundText();
  const name = usePlayerName(player);
  const [fault = t('rival')] = [
    draft.kept?.refusal ?? [],
    draft.values.body.trim() ? Object.values(faultsOf(draft.values)) : t('needsSentence'),
  ].flat();
  return (
    <Card testID={`preview-${player.id}`}>
      <Row gap="md">
        <Medallion name={childName(player)} tone="action" />
        <Column grow>
          <Words kind="heading">{name}</Words>
        </Column>
        <IconButton testID={`edit-note-${player.id}`} icon="edit-3" label={t('edit', { name })} onPress={onEdit} />
      </Row>
      <NoteSummary content={draft.values} targets={player.openTargets} />
      {warnings.map((warning) => (
        <Notice key={warning} testID="share-warning" tone="caution" icon="alert-triangle" message={warning} />
      ))}
      {state === 'ready' ? (
        <Toggle testID={`include-${player.id}`} label={t('include')} value={isIncluded} onChange={onInclude} />
      ) : (
        <FailureNotice testID="not-ready" message={t('unfinished', { reason: fault })} />
      )}
    </Card>
  );
}
