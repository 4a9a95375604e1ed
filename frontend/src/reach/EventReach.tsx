import type { EventReach as Reach } from '@academy/contract/reach';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Medallion } from '@/components/Badges';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowWords } from '@/components/headings';
import { Notice } from '@/components/Notice';
import { ShareBar } from '@/components/ShareBar';
import { Column, Row } from '@/components/Stack';
import { NotLoaded, shownData } from '@/components/states';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useReach } from './queries';
import { useReachText } from './text';

const SHOWN_AT_FIRST = 4;

type Family = Reach['behind'][number];

const isReachable = ({ guardians }: Family): boolean => guardians.some(({ reachable }) => reachable);

function Person({ name, detail, children }: { name: string; detail: string; children?: ReactNode }): ReactElement {
  return (
    <Row gap="md">
      <Medallion name={name} />
      <RowWords title={name} detail={detail} />
      {children}
    </Row>
  );
}

function FamilyBehind({ family }: { family: Family }): ReactElement {
  const { children, guardians } = family;
  const t = useReachText();
  const me = useMe();
  const names = children.map((child) => child.name).join(', ');
  return (
    <Column testID="family-behind" gap="sm" style={styles.family}>
      {guardians.length === 0 && <Person name={names} detail={t('nobodyToMessage')} />}
      {guardians.map(({ id, displayName }) => (
        <Person key={id} name={displayName} detail={t('guardianOf', { children: names })}>
          {id !== me.id && (
            <IconButton
              testID="message-guardian"
              icon="message-circle"
              label={t('messageTo', { name: displayName })}
              onPress={() => router.push(`/conversations/new?withUserId=${id}&childId=${children[0]?.id}`)}
            />
          )}
        </Person>
      ))}
      {!isReachable(family) && <Notice tone="caution" icon="alert-triangle" message={t('outOfReach')} />}
    </Column>
  );
}

/** For staff: how many families have the event as it now stands, and who does not. */
export function EventReach({ eventId }: { eventId: string }): ReactElement | null {
  const t = useReachText();
  const [showsAll, setShowsAll] = useState(false);
  const query = useReach<Reach>('events', `/events/${eventId}/reach`);
  const reach = shownData(query);
  if (reach?.familyCount === 0) return null;
  const heading = <Words kind="heading">{t('eventHeading')}</Words>;
  if (!reach) {
    return (
      <>
        {heading}
        <NotLoaded query={query} />
      </>
    );
  }

  const { familyCount, behind } = reach;
  const informed = familyCount - behind.length;
  // Those who must be told in person come first, where "Show all" cannot hide them.
  const ordered = [...behind].sort((first, second) => Number(isReachable(first)) - Number(isReachable(second)));
  const shown = showsAll ? ordered : ordered.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {heading}
      <Card testID="event-reach">
        <Words kind="strong">{t('haveDetails', { informed, count: familyCount })}</Words>
        <ShareBar part={informed} whole={familyCount} />
        <Words kind="small">{t('haveDetailsHint')}</Words>
        {behind.length > 0 && <Words kind="overline">{t('notYet')}</Words>}
        {shown.map((family) => (
          <FamilyBehind key={family.children[0]?.id} family={family} />
        ))}
        {shown.length < behind.length && (
          <Button
            testID="show-all-behind"
            look="plain"
            label={t('showAll', { count: behind.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  family: { borderTopWidth: 1, borderTopColor: palette.line, paddingTop: space.md },
});
