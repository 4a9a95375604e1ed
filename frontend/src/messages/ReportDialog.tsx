import type { Message } from '@academy/contract/messages';
import { reportReason } from '@academy/contract/moderation';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { FailureNotice } from '@/components/Notice';
import { toast } from '@/components/toast';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { useMessagesText } from './text';

interface ReportDialogProps {
  message: Message;
  /** What was typed when this message's dialog was last closed. */
  draft: string;
  onClose: (draft: string) => void;
}

export function ReportDialog({ message, draft, onClose }: ReportDialogProps): ReactElement {
  const t = useMessagesText();
  const common = useCommonText();
  const editor = useEditor({
    schema: reportReason,
    initial: { reason: draft },
    async save({ reason }) {
      await api.post('/reports', { messageId: message.id, reason });
      onClose('');
      toast(t('reported'));
    },
  });
  const leave = (): void => onClose(editor.form.getValues('reason'));
  return (
    <Dialog title={t('reportTitle')} onClose={leave}>
      <Words kind="small" numberOfLines={3}>
        {message.text}
      </Words>
      <TextField multiline control={editor.control} name="reason" label={t('reason')} hint={t('reasonHint')} />
      <FailureNotice message={editor.refusal} />
      <Button testID="send-report" label={t('sendReport')} busy={editor.busy} onPress={editor.submit} />
      <Button testID="cancel-report" look="secondary" label={common('cancel')} onPress={leave} />
    </Dialog>
  );
}
