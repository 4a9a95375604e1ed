import type { Account, Child, Squad } from '@academy/contract/directory';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaged } from '@/api/usePaged';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Stack';
import type { BlankProps } from '@/components/states';
import { PeopleFilters, type Filters } from '@/membership/PeopleFilters';
import { useMembershipText } from '@/membership/text';
import { useCommonText } from '@/text/common';
import { NeedsAttention } from './NeedsAttention';
import { AccountRow, ChildRow, SquadRow } from './rows';
import { SearchBox } from './SearchBox';
import { usePeopleText } from './text';
import { useSettledSearch } from './useSettledSearch';

const SECTIONS = {
  adults: { url: '/users', searchLabel: 'searchAdults', addLabel: 'invite', editor: '/people/invite' },
  children: { url: '/children', searchLabel: 'searchChildren', addLabel: 'addChild', editor: '/people/child' },
  squads: { url: '/squads', searchLabel: 'searchSquads', addLabel: 'addSquad', editor: '/people/squad' },
} as const;
type Section = keyof typeof SECTIONS;
const SECTION_NAMES = Object.keys(SECTIONS) as Section[];
type Entry = Account | Child | Squad;

function rowOf(entry: Entry): ReactElement {
  if ('email' in entry) return <AccountRow account={entry} />;
  return 'firstName' in entry ? <ChildRow child={entry} /> : <SquadRow squad={entry} />;
}

export function PeopleScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  const membership = useMembershipText();
  const asked = useLocalSearchParams().section;
  const [section, setSection] = useState(SECTION_NAMES.find((name) => name === asked) ?? 'adults');
  const [filtering, setFiltering] = useState(false);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const search = useSettledSearch(typed);
  const { url, searchLabel, addLabel, editor } = SECTIONS[section];
  const query = usePaged<Entry>('people', url, { search, ...filters });
  const count = Object.values(filters).filter(Boolean).length;
  const action = (
    <Button
      testID="import-first"
      look="secondary"
      icon="upload"
      label={t('import')}
      onPress={() => router.push('/people/import')}
    />
  );
  const blanks: Record<Section, BlankProps> = {
    adults: { icon: 'users', title: t('noAdults') },
    children: { icon: 'user', title: t('noChildren'), hint: t('noChildrenHint'), action },
    squads: { icon: 'flag', title: t('noSquads'), hint: t('noSquadsHint'), action },
  };
  const blank: BlankProps = count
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
            <NeedsAttention />
            <Chips
              testID="people-section"
              label={t('section')}
              choices={SECTION_NAMES.map((value) => ({ value, label: t(value) }))}
              value={section}
              onChoose={show}
            />
            <Row wrap>
              <View style={styles.search}>
                <SearchBox testID="people-search" label={t(searchLabel)} value={typed} onChangeText={setTyped} />
              </View>
              {section !== 'squads' && (
                <Button
                  testID="people-filter"
                  look="secondary"
                  icon={filtering ? 'chevron-up' : 'filter'}
                  label={count ? membership('filtersOn', { count }) : membership('filter')}
                  style={styles.button}
                  onPress={() => setFiltering(!filtering)}
                />
              )}
              <Button
                testID="people-tools"
                look="secondary"
                icon="tool"
                label={t('tools')}
                style={styles.button}
                onPress={() => router.push('/people/tools')}
              />
            </Row>
            {filtering && section !== 'squads' && (
              <PeopleFilters section={section} filters={filters} onFilter={setFilters} />
            )}
          </>
        }
      />
    </Page>
  );
}

// The search takes a line of its own on a phone, and nearly all that is spare on a wider screen.
const styles = StyleSheet.create({ search: { flexGrow: 100, flexShrink: 1, flexBasis: 320 }, button: { flexGrow: 1 } });
