import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/Button';
import type { Editor } from '@/components/forms/useEditor';
import { FailureNotice } from '@/components/Notice';

interface SubmitProps {
  editor: Pick<Editor<FieldValues>, 'refusal' | 'busy' | 'submit'>;
  label: string;
  testID: string;
}

/** A form's main button, under the reason why the server last refused it. */
export function Submit({ editor, ...button }: SubmitProps): ReactElement {
  return (
    <>
      <FailureNotice testID="form-refusal" message={editor.refusal} />
      <Button {...button} busy={editor.busy} onPress={editor.submit} />
    </>
  );
}
