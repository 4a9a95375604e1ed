import { useState, type ReactElement } from 'react';
import { failureWords } from '@/api/failures';
import { Button } from '@/components/Button';
import { toast } from '@/components/toast';
import { requestCode } from './requests';
import { useAuthText } from './text';

export function SendCodeButton({ email, label }: { email: string; label: string }): ReactElement {
  const t = useAuthText();
  const [busy, setBusy] = useState(false);
  async function send(): Promise<void> {
    setBusy(true);
    toast(await requestCode(email).then(({ mailDelayed }) => t(mailDelayed ? 'mailDelayed' : 'resent'), failureWords));
    setBusy(false);
  }
  return <Button testID="send-new-code" look="secondary" label={label} busy={busy} onPress={() => void send()} />;
}
