import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonText } from '@/text/common';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FailureNotice } from '../Notice';
import type { Editor } from './useEditor';

interface FormDialogProps<Values extends FieldValues> {
  editor: Editor<Values>;
  title: string;
  saveLabel?: string;
  onClose: () => void;
  /** The buttons' are `<testID>-save` and `<testID>-cancel`. */
  testID: string;
  children: ReactNode;
}

/** A form too short for a page of its own. */
export function FormDialog<Values extends FieldValues>({
  editor,
  title,
  saveLabel,
  onClose,
  testID,
  children,
}: FormDialogProps<Values>): ReactElement {
  const t = useCommonText();
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <FailureNotice message={editor.refusal} />
      <Button testID={`${testID}-save`} label={saveLabel ?? t('save')} busy={editor.busy} onPress={editor.submit} />
      <Button testID={`${testID}-cancel`} look="secondary" label={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}
