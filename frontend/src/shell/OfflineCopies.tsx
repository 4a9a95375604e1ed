import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useBookingLists } from '@/bookings/queries';
import { usePlayer } from '@/feedback/noteQueries';
import { useAgenda } from '@/schedule/queries';
import { useMe } from '@/session/useMe';

const IDLE_MS = 3000;

function PlayerCopy({ childId }: { childId: string }): null {
  usePlayer(childId);
  return null;
}

function Copies(): ReactElement[] {
  useAgenda();
  useBookingLists();
  return useMe().children.map(({ id }) => <PlayerCopy key={id} childId={id} />);
}

/** Once the app is idle, reads what the tabs would. One that was never opened then works offline, fresh from pushes. */
export function OfflineCopies(): ReactElement | null {
  const busy = useIsFetching() > 0;
  const [started, setStarted] = useState(false);
  useEffect(() => {
    if (busy || started) return undefined;
    const timer = setTimeout(() => setStarted(true), IDLE_MS);
    return () => clearTimeout(timer);
  }, [busy, started]);
  return started ? <Copies /> : null;
}
