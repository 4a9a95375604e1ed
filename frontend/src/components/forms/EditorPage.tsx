import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonText } from '@/text/common';
import { Button } from '../Button';
import { goBack } from '../goBack';
import { FailureNotice, Notice } from '../Notice';
import { Page, type PageProps } from '../Page';
import { Column } from '../Stack';
import type { Editor } from './useEditor';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorPageProps<Values extends FieldValues> extends Pick<PageProps, 'title' | 'overline' | 'children'> {
  editor: Editor<Values>;
  saveLabel?: string;
  /** Goes back by default. */
  onSaved?: () => void;
}

/** A page with Save in its header, which asks before unsaved text is left behind. */
export function EditorPage<Values extends FieldValues>({
  editor,
  saveLabel,
  onSaved = goBack,
  children,
  ...page
}: EditorPageProps<Values>): ReactElement {
  const t = useCommonText();
  useLeaveGuard(editor.unsaved);
  // Leaving waits for the render in which the guard has stood down.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (editor.saved) leave();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [editor.saved]);

  return (
    <Page
      {...page}
      action={<Button testID="save" label={saveLabel ?? t('save')} busy={editor.busy} onPress={editor.submit} />}
      footer={
        editor.refusal ? (
          <FailureNotice testID="form-refusal" message={editor.refusal} />
        ) : (
          editor.invalid && (
            <Notice testID="form-invalid" tone="caution" icon="alert-circle" message={t('checkFields')} />
          )
        )
      }
    >
      <Column gap="lg">{children}</Column>
    </Page>
  );
}
