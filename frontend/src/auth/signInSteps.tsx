import { CODE_LIFE_MIN, codeAnswer, codeRequest, passwordAnswer } from '@academy/contract/auth';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Button } from '@/components/Button';
import type { FieldProps } from '@/components/forms/Labelled';
import { useEditor } from '@/components/forms/useEditor';
import { HintedHeading } from '@/components/headings';
import { Column } from '@/components/Stack';
import { toast } from '@/components/toast';
import { CodeField, EmailField, PasswordField } from './fields';
import { requestCode, signInAt } from './requests';
import { SendCodeButton } from './SendCodeButton';
import { Submit } from './Submit';
import { useAuthText } from './text';

export type StepName = 'email' | 'code' | 'password';

interface StepProps {
  email: string;
  keep: boolean;
  keepToggle: ReactNode;
  /** The email that was typed goes along. A ticket puts the second step in front of `step`. */
  goTo: (step: StepName, email: string, ticket?: string) => void;
}

type EmailPromptProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & TextInputProps;

/** How both ways of signing in begin. */
function EmailPrompt<Values extends FieldValues>(field: EmailPromptProps<Values>): ReactElement {
  const t = useAuthText();
  return (
    <>
      <HintedHeading title={t('signIn')} hint={t('signInHint')} />
      <EmailField label={t('email')} {...field} />
    </>
  );
}

export function EmailStep({ email, keepToggle, goTo }: StepProps): ReactElement {
  const t = useAuthText();
  const editor = useEditor({
    schema: codeRequest,
    initial: { email },
    async save(values) {
      if ((await requestCode(values.email)).mailDelayed) toast(t('mailDelayed'));
      goTo('code', values.email);
    },
  });
  return (
    <>
      <EmailPrompt control={editor.control} name="email" enterKeyHint="send" onSubmitEditing={editor.submit} />
      {keepToggle}
      <Submit testID="send-code" editor={editor} label={t('sendCode')} />
      <Button
        testID="use-password"
        look="plain"
        label={t('usePassword')}
        onPress={() => goTo('password', editor.form.getValues('email'))}
      />
    </>
  );
}

export function CodeStep({ email, keep, goTo }: StepProps): ReactElement {
  const t = useAuthText();
  const editor = useEditor({
    schema: codeAnswer,
    initial: { email, code: '' },
    save: (values) =>
      signInAt('/auth/verify-code', values, keep).then((ticket) => ticket && goTo('email', email, ticket)),
  });
  return (
    <>
      <HintedHeading title={t('checkEmail')} hint={t('codeSent', { email, minutes: CODE_LIFE_MIN })} />
      <CodeField control={editor.control} name="code" label={t('code')} autoFocus onSubmitEditing={editor.submit} />
      <Submit testID="sign-in" editor={editor} label={t('signIn')} />
      <Column gap="xs">
        <SendCodeButton email={email} label={t('resend')} />
        <Button testID="change-email" look="plain" label={t('changeEmail')} onPress={() => goTo('email', email)} />
      </Column>
    </>
  );
}

export function PasswordStep({ email, keep, keepToggle, goTo }: StepProps): ReactElement {
  const t = useAuthText();
  const editor = useEditor({
    schema: passwordAnswer,
    initial: { email, password: '' },
    save: (values) =>
      signInAt('/auth/login', values, keep).then((ticket) => ticket && goTo('password', values.email, ticket)),
  });
  return (
    <>
      <EmailPrompt
        control={editor.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => editor.form.setFocus('password')}
      />
      <PasswordField
        control={editor.control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={editor.submit}
      />
      {keepToggle}
      <Submit testID="sign-in" editor={editor} label={t('signIn')} />
      <Button
        testID="use-code"
        look="plain"
        label={t('useCode')}
        onPress={() => goTo('email', editor.form.getValues('email'))}
      />
    </>
  );
}
