import { COVERED_WEEKS, type SquadCoverage } from '@academy/contract/coaching';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { usePaged } from '@/api/usePaged';
import { Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { RowWords } from '@/components/headings';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { ShareBar } from '@/components/ShareBar';
import { Row } from '@/components/Stack';
import { useCoverageText } from './text';

function SquadCard({
  squad: { id, name, players, covered, neverWritten, lastNoteRead },
}: {
  squad: SquadCoverage;
}): ReactElement {
  const t = useCoverageText();
  const written = players - neverWritten;
  return (
    <Card testID={`coverage-${id}`} onPress={() => router.push(`/coverage/${id}`)}>
      <Row>
        <RowWords
          title={name}
          detail={players > 0 ? t('covered', { covered, players, weeks: COVERED_WEEKS }) : t('noPlayers')}
        />
        <Icon name="chevron-right" />
      </Row>
      {players > 0 && (
        <>
          <ShareBar part={covered} whole={players} />
          <Row wrap>
            {neverWritten > 0 && <Pill tone="caution" label={t('neverWritten', { count: neverWritten })} />}
            {written > 0 && <Pill label={t('readOf', { read: lastNoteRead, written })} />}
          </Row>
        </>
      )}
    </Card>
  );
}

export function ClubCoverage({ above }: { above: ReactNode }): ReactElement {
  const t = useCoverageText();
  return (
    <PagedList
      testID="club-coverage"
      query={usePaged<SquadCoverage>('feedback', '/coverage')}
      header={above}
      renderItem={(squad) => <SquadCard squad={squad} />}
      empty={{ icon: 'users', title: t('noSquads'), hint: t('noSquadsAdminHint') }}
    />
  );
}
