import type { PlayerStory } from '@academy/contract/playerStory';
import type { Target } from '@academy/contract/targets';
import { useState, type ReactElement } from 'react';
import { usePaged } from '@/api/usePaged';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NotLoaded } from '@/components/states';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { Point, POINT_LOOKS } from './NoteParts';
import { useStoryText } from './text';
import { TryAtHome } from './TryAtHome';

const SHOWN_AT_FIRST = 3;

function TargetPoint({ target }: { target: Target }): ReactElement {
  const t = useStoryText();
  const time = useClubTime();
  const open = target.status === 'working';
  return (
    <Point look={open ? POINT_LOOKS.focusAreas : POINT_LOOKS.achieved}>
      <Words kind={open ? 'strong' : 'body'}>{target.text}</Words>
      <Words kind="small">
        {open ? t('since', { date: time.show(target.setAt, 'date') }) : time.show(target.notedAt, 'date')}
      </Words>
      {open && <TryAtHome idea={target.tryAtHome} />}
    </Point>
  );
}

interface TargetsCardProps {
  childId: string;
  story: PlayerStory;
  status: keyof PlayerStory['targets'];
}

/** The page brings the latest few. The rest are asked for only when someone wants them all. */
export function TargetsCard({ childId, story, status }: TargetsCardProps): ReactElement | null {
  const t = useStoryText();
  const common = useCommonText();
  const { latest, total } = story.targets[status];
  const [expanded, setExpanded] = useState(false);
  const needsRest = expanded && total > latest.length;
  const all = usePaged<Target>('feedback', `/players/${childId}/targets`, { status }, needsRest);
  if (total === 0) return null;
  const targets = (needsRest && all.data) || latest;
  return (
    <Card testID={`targets-${status}`}>
      <Words kind="heading">{t(`${status}Targets`)}</Words>
      {(expanded ? targets : targets.slice(0, SHOWN_AT_FIRST)).map((target) => (
        <TargetPoint key={target.id} target={target} />
      ))}
      {needsRest && !all.data && <NotLoaded query={all} />}
      {needsRest && all.hasMore && (
        <Button testID={`more-${status}`} look="plain" label={common('showMore')} onPress={all.loadMore} />
      )}
      {total > SHOWN_AT_FIRST && (
        <Button
          testID={`all-${status}`}
          look="plain"
          label={expanded ? t('showFewer') : t('showAll', { count: total })}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Card>
  );
}
