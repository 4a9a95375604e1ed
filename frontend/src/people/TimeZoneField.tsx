import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips } from '@/components/Chips';
import type { FieldProps } from '@/components/forms/Labelled';
import { TextField } from '@/components/forms/TextField';
import { usePeopleText } from './text';

const MATCHES_SHOWN = 5;

function matchingZones(zones: string[], typed: string): string[] {
  const sought = typed.trim().toLowerCase().replaceAll(' ', '_');
  if (!sought || zones.includes(typed)) return [];
  return zones.filter((zone) => `/${zone.toLowerCase()}`.includes(`/${sought}`)).slice(0, MATCHES_SHOWN);
}

/** Typing a city offers its zone. */
export function TimeZoneField<Values extends FieldValues>({
  zones,
  ...place
}: Pick<FieldProps<Values>, 'control' | 'name'> & { zones: string[] }): ReactElement {
  const t = usePeopleText();
  const { field } = useController(place);
  const matches = matchingZones(zones, field.value);
  return (
    <>
      <TextField {...place} label={t('timeZone')} hint={t('timeZoneHint')} autoCorrect={false} selectTextOnFocus />
      {matches.length > 0 && (
        <Chips
          testID="time-zone"
          label={t('timeZoneMatches')}
          choices={matches.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
          value={null}
          onChoose={field.onChange}
        />
      )}
    </>
  );
}
