import { managedSquads } from '@academy/contract/people';
import type { NewPost } from '@academy/contract/posts';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chips } from '@/components/Chips';
import { choicesOf } from '@/components/choicesOf';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Labelled } from '@/components/forms/Labelled';
import { useMe } from '@/session/useMe';
import { useFeedText } from './text';

export function AudienceField({ control }: { control: Control<NewPost> }): ReactElement {
  const t = useFeedText();
  const me = useMe();
  const { field: all } = useController({ control, name: 'audience.all' });
  const admin = me.role === 'admin';
  const reaches = [
    { value: 'club', label: t('wholeClub') },
    { value: 'squads', label: t('chosenSquads') },
  ];
  const squads = choicesOf(managedSquads(me));
  return (
    <>
      {admin && (
        <Labelled label={t('audience')}>
          <Chips
            testID="field-audience"
            label={t('audience')}
            choices={reaches}
            value={all.value ? 'club' : 'squads'}
            onChoose={(reach) => all.onChange(reach === 'club')}
          />
        </Labelled>
      )}
      {!all.value && (
        <ChoiceField
          control={control}
          name="audience.squadIds"
          label={t(admin ? 'squads' : 'audience')}
          choices={squads}
        />
      )}
    </>
  );
}
