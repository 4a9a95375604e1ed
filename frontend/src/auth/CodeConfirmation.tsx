import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { Editor } from '@/components/forms/useEditor';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { CodeField } from './fields';
import { SendCodeButton } from './SendCodeButton';
import { useAuthText } from './text';

/** Has the signed-in user show that they hold their mailbox, before they change how they sign in. */
export function CodeConfirmation<Values extends { code?: string }>({
  editor,
}: {
  editor: Editor<Values>;
}): ReactElement {
  const t = useAuthText();
  const { email } = useMe();
  return (
    <>
      <Words>{t('confirmHint', { email })}</Words>
      <SendCodeButton email={email} label={t('sendCode')} />
      <CodeField
        control={editor.control}
        name={'code' as FieldPath<Values>}
        label={t('code')}
        onSubmitEditing={editor.submit}
      />
    </>
  );
}
