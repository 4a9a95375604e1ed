import { MIN_PASSWORD_LENGTH, passwordChange, type PasswordStatus } from '@academy/contract/auth';
import type { ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { Card } from '@/components/Card';
import { EditorPage } from '@/components/forms/EditorPage';
import { useEditor } from '@/components/forms/useEditor';
import { Loaded } from '@/components/states';
import { toast } from '@/components/toast';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { CodeField, PasswordField } from './fields';
import { SendCodeButton } from './SendCodeButton';
import { useAuthText } from './text';

export function PasswordScreen(): ReactElement {
  const t = useAuthText();
  const common = useCommonText();
  const { email } = useMe();
  const status = useRecord<PasswordStatus>('people', '/auth/password');
  const editor = useEditor({
    schema: passwordChange,
    initial: { password: '', code: undefined },
    async save(values) {
      // A code may have become necessary while the form was open, so a refusal refreshes too.
      await api.put('/auth/password', values).finally(() => void refreshTopics('people'));
      toast(t('passwordSaved'));
    },
  });
  return (
    <EditorPage
      editor={editor}
      overline={common('settings')}
      title={t(status.data?.isSet ? 'changePassword' : 'setPassword')}
    >
      <Loaded query={status}>
        {({ needsCode }) => (
          <>
            <Card>
              <Words>{t('passwordIntro')}</Words>
              <PasswordField
                control={editor.control}
                name="password"
                label={t('newPassword')}
                hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
                autoComplete="new-password"
              />
            </Card>
            {needsCode && (
              <Card>
                <Words>{t('confirmHint', { email })}</Words>
                <SendCodeButton email={email} label={t('sendCode')} />
                <CodeField control={editor.control} name="code" label={t('code')} onSubmitEditing={editor.submit} />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </EditorPage>
  );
}
