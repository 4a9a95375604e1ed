import type { Account, Child, Squad } from '@academy/contract/directory';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { usePaged } from '@/api/usePaged';
import { Button, IconButton } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import type { BlankProps } from '@/components/states';
import { PeopleTools, type Filters } from '@/membership/PeopleTools';
import { useMembershipText } from '@/membership/text';
import { ImportLink } from '@/roster/ImportLink';
import { DeletionRequests } from '@/privacy/DeletionRequests';
import { useCommonText } from '@/text/common';
import { AccountRow, ChildRow, SquadRow } from './rows';
import { SearchBox, useSettledSearch } from './SearchBox';
import { usePeopleText } from './text';

const SECTIONS = {
  adults: { url: '/users', searchLabel: 'searchAdults', addLabel: 'invite', editor: '/people/invite' },
  children: { url: '/children', searchLabel: 'searchChildren', addLabel: 'addChild', editor: '/people/child' },
  squads: { url: '/squads', searchLabel: 'searchSquads', addLabel: 'addSquad', editor: '/people/squad' },
} as const;
type Section = keyof typeof SECTIONS;
type Entry = Account | Child | Squad;

function rowOf(entry: Entry): ReactElement {
  if ('email' in entry) return <AccountRow account={entry} />;
  return 'firstName' in entry ? <ChildRow child={entry} /> : <SquadRow squad={entry} />;
}

export function PeopleScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const membership = useMembershipText();
  const [section, setSection] = useState<Section>('adults');
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const search = useSettledSearch(typed);
  const { url, searchLabel, addLabel, editor } = SECTIONS[section];
  const query = usePaged<Entry>('people', url, { search, ...filters });
  const blanks: Record<Section, BlankProps> = {
    adults: { icon: 'users', title: t('noAdults') },
    children: { icon: 'user', title: t('noChildren'), hint: t('noChildrenHint') },
    squads: { icon: 'flag', title: t('noSquads'), hint: t('noSquadsHint') },
  };
  const blank: BlankProps = Object.values(filters).some(Boolean)
    ? { icon: 'filter', title: membership('noneFiltered'), hint: membership('noneFilteredHint') }
    : blanks[section];

  function show(chosen: Section): void {
    setSection(chosen);
    setTyped('');
    setFilters({});
  }

  return (
    <Page
      title={common('people')}
      overline={common('admin')}
      scroll={false}
      action={<Button testID="people-add" icon="plus" label={t(addLabel)} onPress={() => router.push(editor)} />}
    >
      <PagedList
        testID="people-list"
        query={query}
        renderItem={rowOf}
        empty={search ? { icon: 'search', title: t('noMatch', { search }), hint: t('noMatchHint') } : blank}
        header={
          <>
            <DeletionRequests />
            <Row>
              <Column grow>
                <Chips
                  testID="people-section"
                  label={t('section')}
                  choices={(Object.keys(SECTIONS) as Section[]).map((value) => ({ value, label: t(value) }))}
                  value={section}
                  onChoose={show}
                />
              </Column>
              <IconButton
                testID="club-details"
                icon="settings"
                label={t('club')}
                onPress={() => router.push('/people/club')}
              />
            </Row>
            <ImportLink />
            <SearchBox testID="people-search" label={t(searchLabel)} value={typed} onChangeText={setTyped} />
            <PeopleTools section={section} filters={filters} onFilter={setFilters} />
          </>
        }
      />
    </Page>
  );
}
