import type { ClubEvent } from '@academy/contract/events';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useNow } from '@/components/useNow';
import { splitEvents, useCoachedSheets } from '@/feedback/squadSheets';
import { useMe } from '@/session/useMe';
import { useRoundText } from './text';
import { openRound } from './useRound';

function RoundButtons({ eventId, now }: { eventId: string; now: number }): ReactElement[] {
  const t = useRoundText();
  return useCoachedSheets().data.flatMap((sheet) =>
    splitEvents(sheet, now)
      .past.filter(({ id }) => id === eventId)
      .map((event) => (
        <Button
          key={sheet.squadId}
          testID={`event-round-${sheet.squadId}`}
          icon="edit-3"
          label={t('forEvent', { squad: sheet.squadName })}
          onPress={() => openRound(sheet, event)}
        />
      )),
  );
}

/** Once an event has started, a button for each of its squads that the user coaches. */
export function EventRoundButton({ event }: { event: Pick<ClubEvent, 'id' | 'startAt'> }): ReactElement | null {
  const { role } = useMe();
  const now = useNow();
  return role === 'coach' && Date.parse(event.startAt) <= now ? <RoundButtons eventId={event.id} now={now} /> : null;
}
