import type { ClubEvent } from '@academy/contract/events';
import { DAY_MS } from '@academy/contract/time';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { EventRow } from './EventRow';
import { useAgenda } from './queries';
import { useScheduleText } from './text';

const EVERYONE = 'all';

export function ScheduleScreen(): ReactElement {
  const t = useScheduleText();
  const me = useMe();
  const time = useClubTime();
  const agenda = useAgenda();
  const [chosenId, setChosenId] = useState(EVERYONE);
  const [shownAt, setShownAt] = useState(Date.now);
  useFocusEffect(useCallback(() => setShownAt(Date.now()), []));

  const isStaff = me.role !== 'parent';
  const today = time.day(Math.max(shownAt, agenda.dataUpdatedAt));
  const tomorrow = new Date(Date.parse(today) + DAY_MS).toISOString().slice(0, 10);
  const child = me.children.find(({ id }) => id === chosenId);
  // Filtering here and not on the server lets the one cached agenda serve every child offline.
  const events = agenda.data?.filter(
    (event) => time.day(event.endAt) >= today && (!child || event.squadIds.includes(child.squadId)),
  );

  function dayHeading({ startAt }: ClubEvent): string {
    const day = time.show(startAt, 'longDay');
    if (time.day(startAt) === today) return t('today', { day });
    return time.day(startAt) === tomorrow ? t('tomorrow', { day }) : day;
  }

  const choices = me.children.map(({ id, firstName }) => ({ value: id, label: firstName }));
  const filter = choices.length > (isStaff ? 0 : 1) && (
    <Chips
      testID="schedule-child"
      label={t('filter')}
      choices={[{ value: EVERYONE, label: t('everyone') }, ...choices]}
      value={child?.id ?? EVERYONE}
      onChoose={setChosenId}
    />
  );
  const familyHint = me.children.length > 0 ? 'emptyForFamilies' : 'emptyWithNoChild';
  const add = isStaff && (
    <Button testID="new-event" label={t('addEvent')} onPress={() => router.push('/events/edit')} />
  );

  return (
    <Page tab scroll={false} overline={me.club.name} title={t('schedule')} action={add}>
      <PagedList
        testID="agenda"
        query={{ ...agenda, data: events }}
        header={filter}
        empty={{ icon: 'calendar', title: t('empty'), hint: t(isStaff ? 'emptyForStaff' : familyHint) }}
        renderItem={(event, previous) => (
          <Column gap="sm">
            {(!previous || time.day(previous.startAt) !== time.day(event.startAt)) && (
              <Words kind="heading" style={styles.day}>
                {dayHeading(event)}
              </Words>
            )}
            <EventRow event={event} />
          </Column>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.sm },
});
