import { ROLES } from '@academy/contract/people';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAuditText } from '@/audit/text';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips, type Choice } from '@/components/Chips';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { ReachLink } from '@/reach/ReachLink';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { useMembershipText } from './text';

/** Query parameters of the list on show. Null means all. */
export type Filters = Record<string, string | null>;

interface Facet {
  name: string;
  label: string;
  choices: Choice<string | null>[];
}

interface PeopleToolsProps {
  section: 'adults' | 'children' | 'squads';
  filters: Filters;
  onFilter: (filters: Filters) => void;
}

function useFacets(section: PeopleToolsProps['section']): Facet[] {
  const t = useMembershipText();
  const common = useCommonText();
  const all = { value: null, label: t('all') };
  const roles = ROLES.map((value) => ({ value, label: common(value) }));
  const statuses = (['never_signed_in', 'suspended'] as const).map((value) => ({ value, label: t(value) }));
  const squads = useMe().squads.map(({ id, name }) => ({ value: id, label: name }));
  const standings = [
    { value: null, label: t('current') },
    { value: 'true', label: t('archived') },
  ];
  return {
    adults: [
      { name: 'role', label: t('byRole'), choices: [all, ...roles] },
      { name: 'status', label: t('byStatus'), choices: [all, ...statuses] },
    ],
    children: [
      { name: 'squadId', label: t('bySquad'), choices: [all, ...squads] },
      { name: 'archived', label: t('byStatus'), choices: standings },
    ],
    squads: [],
  }[section];
}

export function PeopleTools({ section, filters, onFilter }: PeopleToolsProps): ReactElement {
  const t = useMembershipText();
  const audit = useAuditText();
  const [open, setOpen] = useState(false);
  const facets = useFacets(section);
  const count = Object.values(filters).filter(Boolean).length;
  return (
    <>
      <Row wrap>
        {facets.length > 0 && (
          <Button
            testID="people-filter"
            look="secondary"
            icon={open ? 'chevron-up' : 'filter'}
            label={count ? t('filtersOn', { count }) : t('filter')}
            onPress={() => setOpen(!open)}
          />
        )}
        {section === 'adults' ? (
          <Button
            testID="open-audit"
            look="secondary"
            icon="list"
            label={audit('title')}
            onPress={() => router.push('/people/audit')}
          />
        ) : (
          <Button
            testID="open-move"
            look="secondary"
            icon="shuffle"
            label={t('moveChildren')}
            onPress={() => router.push('/people/move')}
          />
        )}
        {section === 'adults' && <ReachLink />}
      </Row>
      {open && facets.length > 0 && (
        <Card>
          {facets.map(({ name, ...facet }) => (
            <Column key={name} gap="sm">
              <Words kind="label">{facet.label}</Words>
              <Chips
                {...facet}
                testID={`filter-${name.replace('Id', '')}`}
                value={filters[name] ?? null}
                onChoose={(value) => onFilter({ ...filters, [name]: value })}
              />
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}
