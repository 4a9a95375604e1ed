import { MIN_PASSWORD_LENGTH, passwordChange, type PasswordStatus } from '@academy/contract/auth';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditorPage } from '@/components/forms/EditorPage';
import { useEditor } from '@/components/forms/useEditor';
import { Loaded } from '@/components/states';
import { toast } from '@/components/toast';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { CodeConfirmation } from './CodeConfirmation';
import { PasswordField } from './fields';
import { useAuthText } from './text';

export function PasswordScreen(): ReactElement {
  const t = useAuthText();
  const common = useCommonText();
  const status = useRecord<PasswordStatus>('people', '/auth/password');
  const [forgotten, setForgotten] = useState(false);
  const isSet = status.data?.isSet;
  // Signing in with a code is the way back from a forgotten password, so just after one this is a reset.
  const isChange = isSet && status.data?.needsCode && !forgotten;
  const editor = useEditor({
    schema: passwordChange,
    initial: { password: '', currentPassword: undefined, code: undefined },
    async save(values) {
      // A code may have become necessary while the form was open, so a refusal refreshes too.
      await api.put('/auth/password', values).finally(() => void refreshTopics('people'));
      toast(t('passwordSaved'));
    },
  });

  function forget(): void {
    editor.form.unregister('currentPassword');
    setForgotten(true);
  }

  return (
    <EditorPage
      editor={editor}
      overline={common('settings')}
      title={t(isChange ? 'changePassword' : isSet ? 'resetPassword' : 'setPassword')}
    >
      <Loaded query={status}>
        {({ needsCode }) => (
          <>
            <Words>{t('passwordIntro')}</Words>
            {isChange && (
              <Card>
                <PasswordField
                  control={editor.control}
                  name="currentPassword"
                  label={t('currentPassword')}
                  autoComplete="current-password"
                />
                <Button testID="forgot-password" look="plain" label={t('forgotten')} onPress={forget} />
              </Card>
            )}
            {!isChange && needsCode && (
              <Card>
                <CodeConfirmation editor={editor} />
              </Card>
            )}
            <Card>
              <PasswordField
                control={editor.control}
                name="password"
                label={t('newPassword')}
                hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
                autoComplete="new-password"
                onSubmitEditing={editor.submit}
              />
            </Card>
          </>
        )}
      </Loaded>
    </EditorPage>
  );
}
