import { childName, managedSquads } from '@academy/contract/people';
import { useState, type ReactElement } from 'react';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { Blank } from '@/components/states';
import { useMe } from '@/session/useMe';
import { PlayerNotes } from '@/story/PlayerNotes';
import { SquadPlayers } from './SquadPlayers';
import { useFeedbackText } from './text';

/** Guardians pick a child and staff a squad. A coach who is also a parent gets both in one picker. */
export function PlayerTabScreen(): ReactElement {
  const t = useFeedbackText();
  const me = useMe();
  const [pickedId, setPickedId] = useState<string>();
  const isParent = me.role === 'parent';
  const choices = [
    ...managedSquads(me).map((squad) => ({ value: squad.id, label: squad.name, isSquad: true })),
    ...me.children.map((child) => ({ value: child.id, label: childName(child), isSquad: false })),
  ];
  const picked = choices.find((choice) => choice.value === pickedId) ?? choices[0];
  const picker = picked && (choices.length > 1 || picked.isSquad) && (
    <Chips testID="pick" label={t('choosePlayer')} choices={choices} value={picked.value} onChoose={setPickedId} />
  );

  return (
    <Page tab scroll={false} overline={t('overline')} title={t(isParent ? 'player' : 'players')}>
      {!picked && (
        <Blank
          icon="user"
          title={t(isParent ? 'noChildren' : 'noSquads')}
          hint={t(isParent ? 'noChildrenHint' : 'noSquadsHint')}
        />
      )}
      {picked?.isSquad === true && <SquadPlayers squadId={picked.value} above={picker} />}
      {picked?.isSquad === false && <PlayerNotes childId={picked.value} above={picker} />}
    </Page>
  );
}
