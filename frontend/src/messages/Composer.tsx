import { newMessage, type Conversation } from '@academy/contract/messages';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ValidationError } from 'yup';
import { Button } from '@/components/Button';
import { TextBox } from '@/components/forms/TextField';
import { Row } from '@/components/Stack';
import { palette, TOUCH_SIZE } from '@/components/theme';
import { Words } from '@/components/Words';
import { randomKey } from '@/device/randomKey';
import { sendMessage } from './send';
import { useMessagesText } from './text';

interface ComposerProps {
  conversation: Conversation;
  draft: string;
  onChange: (draft: string) => void;
}

export function Composer({ conversation, draft, onChange }: ComposerProps): ReactElement {
  const t = useMessagesText();
  const [problem, setProblem] = useState('');

  function submit(): void {
    try {
      const message = newMessage.validateSync({
        conversationId: conversation.id,
        text: draft,
        clientId: randomKey(),
      });
      void sendMessage({ ...message, childId: conversation.childId });
      onChange('');
      setProblem('');
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      setProblem(error.message);
    }
  }

  return (
    <>
      <Row style={styles.row}>
        <TextBox
          multiline
          testID="message-box"
          label={t('messageBox')}
          placeholder={t('placeholder')}
          value={draft}
          onChangeText={onChange}
          style={styles.box}
        />
        <Button testID="send" icon="send" label={t('send')} disabled={!draft.trim()} onPress={submit} />
      </Row>
      {!!problem && (
        <Words kind="label" role="alert" color={palette.bad}>
          {problem}
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  box: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, maxHeight: 3 * TOUCH_SIZE },
});
