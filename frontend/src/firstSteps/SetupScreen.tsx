import { clubSetup, type SetupChoices } from '@academy/contract/auth';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { failureWords, refusalOf } from '@/api/failures';
import { Entrance } from '@/auth/Entrance';
import { EmailField } from '@/auth/fields';
import { signInAt } from '@/auth/requests';
import { Submit } from '@/auth/Submit';
import { useAuthText } from '@/auth/text';
import { usePublicRecord } from '@/auth/usePublicRecord';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { FailureNotice } from '@/components/Notice';
import { Waiting } from '@/components/states';
import { Words } from '@/components/Words';
import { TimeZoneField } from '@/people/TimeZoneField';
import { useCommonText } from '@/text/common';

function SetupForm({ token, timeZones }: SetupChoices & { token: string }): ReactElement {
  const t = useAuthText();
  const editor = useEditor({
    schema: clubSetup,
    initial: { clubName: '', timeZone: 'Europe/London', displayName: '', email: '' },
    save: (values) => signInAt('/setup', { ...values, token }, false),
  });
  const { control } = editor;
  return (
    <>
      <Words kind="heading">{t('clubHeading')}</Words>
      <TextField control={control} name="clubName" label={t('clubName')} autoCapitalize="words" />
      <TimeZoneField control={control} name="timeZone" zones={timeZones} />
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
      <FailureNotice message={failureWords(error)} />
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
      {data && (token ? <SetupForm token={token} {...data} /> : <FailureNotice message={t('linkCutShort')} />)}
    </Entrance>
  );
}
