import { ROLES } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chips, type Choice } from '@/components/Chips';
import { choicesOf } from '@/components/choicesOf';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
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

interface PeopleFiltersProps {
  section: 'adults' | 'children';
  filters: Filters;
  onFilter: (filters: Filters) => void;
}

function useFacets(section: PeopleFiltersProps['section']): Facet[] {
  const t = useMembershipText();
  const common = useCommonText();
  const all = { value: null, label: t('all') };
  const roles = ROLES.map((value) => ({ value, label: common(value) }));
  const statuses = (['never_signed_in', 'suspended'] as const).map((value) => ({ value, label: t(value) }));
  const squads = choicesOf(useMe().squads);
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
  }[section];
}

export function PeopleFilters({ section, filters, onFilter }: PeopleFiltersProps): ReactElement {
  return (
    <Card>
      {useFacets(section).map(({ name, ...facet }) => (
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
  );
}
