import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { warnBeforeUnload } from '@/device/unload';
import { useCommonText } from '@/text/common';
import { Button } from '../Button';
import { askFirst } from '../dialogs';
import { Notice } from '../Notice';
import { goBack, Page, type PageProps } from '../Page';
import { Column } from '../Stack';
import type { Editor } from './useEditor';

interface EditorPageProps<Values extends FieldValues> extends Pick<PageProps, 'title' | 'overline' | 'children'> {
  editor: Editor<Values>;
  saveLabel?: string;
  /** Goes back by default. */
  onSaved?: () => void;
}

export function useLeaveGuard(unsaved: boolean): void {
  const t = useCommonText();
  const navigation = useNavigation();
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('discardTitle'),
      message: t('discardBody'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
    };
    if (await askFirst(question)) navigation.dispatch(data.action);
  });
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
          <Notice testID="form-refusal" tone="bad" icon="alert-circle" message={editor.refusal} />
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
