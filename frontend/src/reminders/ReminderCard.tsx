import type { PlannedReminder } from '@academy/contract/reminderPlan';
import { wordReminder } from '@academy/contract/reminderWording';
import type { ReactElement } from 'react';
import { Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { openPath } from '@/navigation/openPath';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useReminderText } from './text';

export interface ComingReminder extends PlannedReminder {
  /** `later` is past the most that a phone holds. */
  standing: 'held' | 'missing' | 'later';
}

export function ReminderCard({ reminder }: { reminder: ComingReminder }): ReactElement {
  const t = useReminderText();
  const time = useClubTime();
  const { reminderEmails } = useMe();
  const { headline, kitNote, path } = wordReminder(reminder, time.zone);
  const when = t('comesAt', { time: time.show(reminder.fireAt, 'dayTime') });
  const caveat = { held: '', later: t('later'), missing: t(reminderEmails ? 'byEmail' : 'notHeld') }[reminder.standing];
  return (
    <Card
      testID={`${reminder.standing}-reminder`}
      aria-label={[headline, kitNote, when, caveat].filter(Boolean).join('. ')}
      onPress={() => openPath(path)}
    >
      <Column gap="xs">
        <Words kind="strong">{headline}</Words>
        {!!kitNote && (
          <Words kind="small" numberOfLines={2}>
            {kitNote}
          </Words>
        )}
      </Column>
      <Row wrap>
        <Pill icon="bell" tone="action" label={when} />
        {!!caveat && <Pill tone={reminder.standing === 'missing' ? 'caution' : 'neutral'} label={caveat} />}
      </Row>
    </Card>
  );
}
