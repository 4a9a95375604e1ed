import { managedSquads } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { Blank, NotLoaded, shownData } from '@/components/states';
import { useRouteIds } from '@/components/useRouteIds';
import { useMe } from '@/session/useMe';
import { mayChange } from './describe';
import { EventForm } from './EventForm';
import { useClubEvent } from './queries';
import { useScheduleText } from './text';

function ExistingEvent({ id }: { id: string }): ReactElement {
  const t = useScheduleText();
  const me = useMe();
  const query = useClubEvent(id);
  const event = shownData(query);
  if (event && mayChange(event, me)) return <EventForm event={event} />;
  return (
    <Page title={t('editEvent')}>
      {event ? <Blank icon="lock" title={t('notEditable')} hint={t('notEditableHint')} /> : <NotLoaded query={query} />}
    </Page>
  );
}

export function EventEditorScreen(): ReactElement {
  const t = useScheduleText();
  const me = useMe();
  const { id } = useRouteIds<{ id?: string }>();
  if (id) return <ExistingEvent id={id} />;
  if (managedSquads(me).length > 0) return <EventForm />;
  return (
    <Page title={t('newEvent')}>
      <Blank icon="users" title={t('noSquads')} hint={t('noSquadsHint')} />
    </Page>
  );
}
