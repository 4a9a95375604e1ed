import { childName, managedSquads } from '@academy/contract/people';
import { useState, type ReactElement } from 'react';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { Blank } from '@/components/states';
import { PhrasesLink } from '@/phrases/PhrasesLink';
import { useMe } from '@/session/useMe';
import { NewNoteMark } from '@/story/NewNoteMark';
import { PlayerNotes } from '@/story/PlayerNotes';
import { ClubCoverage } from './ClubCoverage';
import { SquadPlayers } from './SquadPlayers';
import { useCoverageText } from './text';

/** Guardians pick a child, coaches a squad, and admins see the club. Staff who are parents get both in one picker. */
export function PlayerTabScreen(): ReactElement {
  const t = useCoverageText();
  const me = useMe();
  const [pickedId, setPickedId] = useState<string>();

  const isParent = me.role === 'parent';
  const runsClub = me.role === 'admin';
  const choices = [
    ...(runsClub
      ? [{ value: 'club', label: t('allSquads'), view: 'club' }]
      : managedSquads(me).map((squad) => ({ value: squad.id, label: squad.name, view: 'squad' }))),
    ...me.children.map((child) => ({
      value: child.id,
      label: childName(child),
      view: 'child',
      mark: <NewNoteMark childId={child.id} />,
    })),
  ];
  const picked = choices.find((choice) => choice.value === pickedId) ?? choices[0];
  const picker = picked && (choices.length > 1 || picked.view === 'squad') && (
    <Chips testID="pick" label={t('choosePlayer')} choices={choices} value={picked.value} onChoose={setPickedId} />
  );

  return (
    <Page
      tab
      scroll={false}
      overline={t('overline')}
      title={t(isParent ? 'player' : 'players')}
      action={runsClub && <PhrasesLink />}
    >
      {!picked && (
        <Blank
          icon="user"
          title={t(isParent ? 'noChildren' : 'noSquads')}
          hint={t(isParent ? 'noChildrenHint' : 'noSquadsHint')}
        />
      )}
      {picked?.view === 'club' && <ClubCoverage above={picker} />}
      {picked?.view === 'squad' && <SquadPlayers squadId={picked.value} above={picker} />}
      {picked?.view === 'child' && <PlayerNotes childId={picked.value} above={picker} />}
    </Page>
  );
}
