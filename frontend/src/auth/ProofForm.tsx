import { twoStepProof } from '@academy/contract/security';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useEditor } from '@/components/forms/useEditor';
import { CodeField } from './fields';
import { useSecurityText } from './securityText';
import { Submit } from './Submit';

interface ProofFormProps {
  label: string;
  send: (proof: { code: string }) => Promise<unknown>;
}

/** Asks for a code from the app, or a recovery code. */
export function ProofForm({ label, send }: ProofFormProps): ReactElement {
  const t = useSecurityText();
  const [recovering, setRecovering] = useState(false);
  const editor = useEditor({ schema: twoStepProof, initial: { code: '' }, save: send });
  return (
    <>
      <CodeField
        key={String(recovering)}
        control={editor.control}
        name="code"
        label={t(recovering ? 'recoveryCode' : 'code')}
        hint={t(recovering ? 'recoveryHint' : 'proofHint')}
        inputMode={recovering ? 'text' : 'numeric'}
        autoFocus
        onSubmitEditing={editor.submit}
      />
      <Submit testID="send-proof" editor={editor} label={label} />
      <Button
        testID="switch-proof"
        look="plain"
        label={t(recovering ? 'useApp' : 'useRecovery')}
        onPress={() => setRecovering(!recovering)}
      />
    </>
  );
}
