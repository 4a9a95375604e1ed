import type { RecentEvent, SquadSheet } from '@academy/contract/coaching';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/Page';
import { Blank, NotLoaded } from '@/components/states';
import { useCoachedSheets } from '@/feedback/squadSheets';
import { RoundPreview } from './RoundPreview';
import { RoundStep } from './RoundStep';
import { isDone, type Step } from './steps';
import { useRoundText } from './text';
import { useSteps } from './useRound';

const PREVIEW = 'preview';

/** The place in the round is in the address, so a reload comes back to it. A fresh start finds the first gap. */
function Round({ sheet, event }: { sheet: SquadSheet; event: RecentEvent | undefined }): ReactElement {
  const current = useSteps(sheet, event, { isOpen: true });
  // A late answer or another coach's note must not reshuffle the players under the coach's thumb.
  const [order] = useState(() => current.map(({ player }) => player.id));
  const place = ({ player }: Step): number => (order.includes(player.id) ? order.indexOf(player.id) : order.length);
  const steps = [...current].sort((first, second) => place(first) - place(second));
  const asked = useLocalSearchParams<{ at?: string }>().at;
  const [at, setAt] = useState(() => asked ?? steps.find((step) => !isDone(step))?.player.id ?? PREVIEW);
  const [heldIds, setHeldIds] = useState<string[]>([]);

  function goTo(step?: Step): void {
    const target = step?.player.id ?? PREVIEW;
    setAt(target);
    router.setParams({ at: target });
  }

  const step = steps.find(({ player }) => player.id === at);
  const shared = { overline: event?.title ?? sheet.squadName, steps, goTo };
  return step ? (
    <RoundStep key={step.player.id} {...shared} step={step} />
  ) : (
    <RoundPreview {...shared} sheet={sheet} heldIds={heldIds} onHold={setHeldIds} />
  );
}

export function RoundScreen(): ReactElement {
  const t = useRoundText();
  const { squadId, eventId } = useLocalSearchParams<{ squadId?: string; eventId?: string }>();
  const sheets = useCoachedSheets();
  const sheet = sheets.data.find((each) => each.squadId === squadId);
  const event = sheet?.events.find(({ id }) => id === eventId);
  if (sheet && (event || !eventId)) return <Round key={`${squadId}-${eventId}`} sheet={sheet} event={event} />;
  return (
    <Page title={t('title')}>
      {sheets.isSettled ? (
        <Blank icon="lock" title={t('noRound')} hint={t('noRoundHint')} />
      ) : (
        <NotLoaded query={sheets} />
      )}
    </Page>
  );
}
