import { COVERED_WEEKS, type SquadCoverage } from '@academy/contract/coaching';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaged } from '@/api/usePaged';
import { Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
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
        <Column gap="xs" grow>
          <Words kind="strong">{name}</Words>
          <Words kind="small">
            {players > 0 ? t('covered', { covered, players, weeks: COVERED_WEEKS }) : t('noPlayers')}
          </Words>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {players > 0 && (
        <>
          <View aria-hidden style={styles.track}>
            <View style={[styles.filled, { width: `${(100 * covered) / players}%` }]} />
          </View>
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

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: corner.round, backgroundColor: palette.line, overflow: 'hidden' },
  filled: { height: space.sm, backgroundColor: palette.good },
});
