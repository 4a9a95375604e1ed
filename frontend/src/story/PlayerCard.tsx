import { FEEDBACK_TYPES, type Player } from '@academy/contract/feedback';
import { childName } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Medallion, Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { palette, space, typeScale } from '@/components/theme';
import { Words } from '@/components/Words';
import { useStoryText } from './text';
import { usePlayerName } from '@/feedback/usePlayerName';

export function PlayerCard({ player }: { player: Player }): ReactElement {
  const t = useStoryText();
  const name = usePlayerName(player);
  return (
    <Card testID="player-card">
      <Row gap="md">
        <Medallion name={childName(player)} tone="action" />
        <Column gap="xs" grow>
          <Words kind="heading">{name}</Words>
          <Row wrap>
            <Words kind="small">{player.squadName}</Words>
            {player.ageGroup !== player.squadName && <Pill label={player.ageGroup} tone="action" />}
          </Row>
        </Column>
      </Row>
      <Row wrap style={styles.figures}>
        {FEEDBACK_TYPES.map((type) => (
          <Column key={type} gap="xs" accessible style={styles.tally}>
            <Words style={[styles.figure, styles.centred]}>{player.sharedCounts[type]}</Words>
            <Words kind="tag" style={styles.centred}>
              {t(`${type}Count`, { count: player.sharedCounts[type] })}
            </Words>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', borderTopWidth: 1, borderTopColor: palette.line, paddingTop: space.md },
  // With large text they wrap whole, where equal thirds would split a word.
  tally: { flexGrow: 1 },
  figure: { ...typeScale.title, color: palette.navy },
  centred: { textAlign: 'center' },
});
