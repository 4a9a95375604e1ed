import type { ClubEvent } from '@academy/contract/events';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type Glyph } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { palette } from '@/components/theme';
import { toast } from '@/components/toast';
import { Words } from '@/components/Words';
import { openInMaps } from '@/device/maps';
import { useClubTime } from '@/session/useClubTime';
import { timeSpan } from './describe';
import { useScheduleText } from './text';

function Fact({
  icon,
  title,
  detail,
  children,
}: {
  icon: Glyph;
  title: string;
  detail: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="md" style={styles.fact}>
      <Icon name={icon} color={palette.navy} />
      <Column gap="xs" grow>
        <Words kind="strong">{title}</Words>
        {!!detail && <Words kind="small">{detail}</Words>}
        {children}
      </Column>
    </Row>
  );
}

export function EventFacts({ event }: { event: ClubEvent }): ReactElement {
  const t = useScheduleText();
  const time = useClubTime();
  const deadline = event.rsvpDeadline ? time.show(event.rsvpDeadline, 'dayTime') : t('atTheStart');

  function showVenue(): void {
    openInMaps(event.venueAddress || event.venueName).catch(() => toast(t('noMapApp')));
  }

  return (
    <Card>
      <Fact icon="calendar" title={time.show(event.startAt, 'longDay')} detail={timeSpan(event, time.zone)} />
      <Tap testID="open-in-maps" role="link" onPress={showVenue}>
        <Fact icon="map-pin" title={event.venueName} detail={event.venueAddress}>
          <Words kind="label" color={palette.action}>
            {t('openInMaps')}
          </Words>
        </Fact>
      </Tap>
      {event.status === 'scheduled' && <Fact icon="clock" title={t('deadline')} detail={deadline} />}
    </Card>
  );
}

export function KitNotes({ notes }: { notes: string }): ReactElement {
  const t = useScheduleText();
  return (
    <Card testID="kit-notes">
      <Fact icon="clipboard" title={t('kitNotes')} detail={notes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
});
