import type { RosterOutcome } from '@academy/contract/roster';
import type { ReactElement } from 'react';
import { Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { IconHeading } from '@/components/headings';
import { Row } from '@/components/Stack';
import { ROSTER_COUNTS, useRosterText } from './text';

export function OutcomeCard({ outcome }: { outcome: RosterOutcome }): ReactElement {
  const t = useRosterText();
  return (
    <Card testID="roster-outcome">
      <IconHeading icon="check" tone="good" title={t('imported')} />
      <Row wrap>
        {ROSTER_COUNTS.filter((counted) => outcome[counted] > 0).map((counted) => (
          <Pill key={counted} tone="good" label={t(counted, { count: outcome[counted] })} />
        ))}
      </Row>
    </Card>
  );
}
