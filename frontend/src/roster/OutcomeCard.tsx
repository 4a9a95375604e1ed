import type { RosterOutcome } from '@academy/contract/roster';
import type { ReactElement } from 'react';
import { Medallion, Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { ROSTER_COUNTS, useRosterText } from './text';

export function OutcomeCard({ outcome }: { outcome: RosterOutcome }): ReactElement {
  const t = useRosterText();
  return (
    <Card testID="roster-outcome">
      <Row gap="md">
        <Medallion icon="check" tone="good" />
        <Words kind="heading">{t('imported')}</Words>
      </Row>
      <Row wrap>
        {ROSTER_COUNTS.filter((counted) => outcome[counted] > 0).map((counted) => (
          <Pill key={counted} tone="good" label={t(counted, { count: outcome[counted] })} />
        ))}
      </Row>
    </Card>
  );
}
