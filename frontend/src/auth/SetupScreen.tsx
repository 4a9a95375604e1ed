import { clubSetup, type SetupChoices } from '@academy/contract/auth';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { failureWords, refusalOf } from '@/api/failures';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { Notice } from '@/components/Notice';
import { Waiting } from '@/components/states';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { Entrance } from './Entrance';
import { EmailField } from './fields';
import { signInAt, usePublicRecord } from './requests';
import { Submit } from './Submit';
import { useAuthText } from './text';

const MATCHES_SHOWN = 5;

function matchingZones(timeZones: string[], typed: string): string[] {
  const sought = typed.trim().toLowerCase().replaceAll(' ', '_');
  if (!sought || timeZones.includes(typed)) return [];
  return timeZones.filter((zone) => `/${zone.toLowerCase()}`.includes(`/${sought}`)).slice(0, MATCHES_SHOWN);
}

function SetupForm({ token, timeZones }: SetupChoices & { token: string }): ReactElement {
  const t = useAuthText();
  const editor = useEditor({
    schema: clubSetup,
    initial: { clubName: '', timeZone: 'Europe/London', displayName: '', email: '' },
    save: (values) => signInAt('/setup', { ...values, token }, false),
  });
  const { control, form } = editor;
  const timeZone = useWatch({ control, name: 'timeZone' });
  const matches = matchingZones(timeZones, timeZone);
  return (
    <>
      <Words kind="heading">{t('clubHeading')}</Words>
      <TextField control={control} name="clubName" label={t('clubName')} autoCapitalize="words" />
      <TextField
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        autoCorrect={false}
        selectTextOnFocus
      />
      {matches.length > 0 && (
        <Chips
          testID="time-zone"
          label={t('timeZoneMatches')}
          choices={matches.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
          value={timeZone}
          onChoose={(zone) => form.setValue('timeZone', zone, { shouldValidate: true })}
        />
      )}
      <Words kind="heading">{t('adminHeading')}</Words>
      <TextField control={control} name="displayName" label={t('yourName')} autoComplete="name" />
      <EmailField
        control={control}
        name="email"
        label={t('email')}
        hint={t('adminEmailHint')}
        onSubmitEditing={editor.submit}
      />
      <Submit testID="create-club" editor={editor} label={t('createClub')} />
    </>
  );
}

function LinkProblem({ error, retry }: { error: unknown; retry: () => void }): ReactElement {
  const t = useAuthText();
  const common = useCommonText();
  return (
    <>
      <Notice tone="bad" icon="alert-circle" message={failureWords(error)} />
      {refusalOf(error) ? (
        <Button testID="go-to-sign-in" label={t('goToSignIn')} onPress={() => router.replace('/sign-in')} />
      ) : (
        <Button testID="retry" label={common('retry')} onPress={retry} />
      )}
    </>
  );
}

export function SetupScreen(): ReactElement {
  const t = useAuthText();
  const token = useLocalSearchParams<{ '#'?: string }>()['#']?.replace('token=', '');
  const { data, error, retry } = usePublicRecord<SetupChoices>('/setup');
  return (
    <Entrance overline={t('setupOverline')} headline={t('setupHeadline')} lede={t('setupLede')}>
      {!data && (error ? <LinkProblem error={error} retry={retry} /> : <Waiting />)}
      {data &&
        (token ? (
          <SetupForm token={token} {...data} />
        ) : (
          <Notice tone="bad" icon="alert-circle" message={t('linkCutShort')} />
        ))}
    </Entrance>
  );
}
