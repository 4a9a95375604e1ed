import type { SquadSheet } from '@academy/contract/coaching';
import { childName } from '@academy/contract/people';
import { useEffect, useState, type ReactElement } from 'react';
import { useIsOffline } from '@/api/reachability';
import { Medallion, Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { goBack } from '@/components/goBack';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Column } from '@/components/Stack';
import { Blank } from '@/components/states';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { shareDrafts } from '@/feedback/draftSync';
import { usePlayerName } from '@/feedback/usePlayerName';
import { useShareWarnings } from '@/feedback/useShareWarnings';
import { PreviewCard } from './PreviewCard';
import { Progress } from './Progress';
import { isWaiting, type Step } from './steps';
import { useRoundText } from './text';

interface RoundPreviewProps {
  overline: string;
  sheet: SquadSheet;
  steps: Step[];
  goTo: (step: Step) => void;
  /** The children whose notes stay drafts for now. */
  heldIds: string[];
  onHold: (childIds: string[]) => void;
}

/** Share sits where "Review the round" was, so the second half of a double tap must not reach it. */
const SETTLE_MS = 700;

function RestRow({ step: { player, state }, onPress }: { step: Step; onPress: () => void }): ReactElement {
  const t = useRoundText();
  const isShared = state === 'shared';
  return (
    <RowCard
      testID={`rest-${player.id}`}
      leading={<Medallion name={childName(player)} />}
      title={usePlayerName(player)}
      trailing={isShared ? <Pill label={t('sharedAlready')} tone="good" icon="check" /> : <Pill label={t('skipped')} />}
      onPress={onPress}
    />
  );
}

/** Each child's name beside their note. This page is the asking first, so sharing takes one tap. */
export function RoundPreview({ overline, sheet, steps, goTo, heldIds, onHold }: RoundPreviewProps): ReactElement {
  const t = useRoundText();
  const offline = useIsOffline();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  const warningsFor = useShareWarnings(sheet);
  const notes = steps
    .filter(isWaiting)
    .map((step) => ({ step, warnings: warningsFor({ ...step.draft, firstName: step.player.firstName }) }));
  // What needs a second look goes first, where it cannot be scrolled past.
  const needsLook = ({ step, warnings }: (typeof notes)[number]): number =>
    Number(step.state !== 'ready' || warnings.length > 0);
  notes.sort((first, second) => needsLook(second) - needsLook(first));
  const going = steps.filter(({ state, player }) => state === 'ready' && !heldIds.includes(player.id));
  const toCheck = notes.filter(({ step, warnings }) => going.includes(step) && warnings.length > 0).length;
  const shared = steps.filter(({ state }) => state === 'shared').length;
  const share = useAction([], async () => {
    const results = await shareDrafts(going.map(({ draft }) => draft));
    const count = results.filter(({ note }) => note.visibility === 'shared').length;
    toast(
      count === results.length ? t('sharedToast', { count }) : t('partlySharedToast', { count, total: results.length }),
    );
  });

  const footer = (
    <Column gap="sm">
      {offline && going.length > 0 && (
        <Notice testID="round-offline" tone="caution" icon="wifi-off" message={t('offline')} />
      )}
      <Progress steps={steps} />
      {going.length > 0 ? (
        <Button
          testID="share-round"
          icon="send"
          label={t('shareAll', { count: going.length })}
          disabled={!isSettled}
          busy={share.isPending}
          onPress={() => share.mutate()}
        />
      ) : (
        <Button testID="finish-round" look="secondary" label={t('finish')} onPress={goBack} />
      )}
    </Column>
  );
  return (
    <Page overline={overline} title={t('previewTitle')} footer={footer}>
      {notes.length > 0 && <Words kind="small">{t('previewIntro')}</Words>}
      {toCheck > 0 && <Words kind="label">{t('toCheck', { count: toCheck })}</Words>}
      {notes.length === 0 && shared > 0 && <Blank icon="check" title={t('allShared', { count: shared })} />}
      {notes.length + shared === 0 && <Blank icon="edit-3" title={t('nothingYet')} hint={t('nothingYetHint')} />}
      {notes.map(({ step, warnings }) => {
        const { id } = step.player;
        return (
          <PreviewCard
            key={id}
            step={step}
            warnings={warnings}
            isIncluded={!heldIds.includes(id)}
            onInclude={(isIncluded) => onHold(isIncluded ? heldIds.filter((held) => held !== id) : [...heldIds, id])}
            onEdit={() => goTo(step)}
          />
        );
      })}
      {[...steps.filter(({ state }) => state === 'blank'), ...steps.filter(({ state }) => state === 'shared')].map(
        (step) => (
          <RestRow key={step.player.id} step={step} onPress={() => goTo(step)} />
        ),
      )}
    </Page>
  );
}
