import { questionFor } from '@academy/contract/childQuestions';
import { newAnswer, type ChildAnswer, type StoryNote } from '@academy/contract/playerStory';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { useEditor } from '@/components/forms/useEditor';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { FailureNotice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useStoryText } from './text';

function AnswerForm({ note }: { note: StoryNote }): ReactElement {
  const t = useStoryText();
  const editor = useEditor({
    schema: newAnswer,
    initial: { text: '' },
    async save(answer) {
      await api.post(`/feedback/${note.id}/answers`, answer);
      toast(t('answerSent'));
      await refreshTopics('feedback');
    },
  });
  useLeaveGuard(editor.unsaved);
  return (
    <Card>
      <TextField
        control={editor.control}
        name="text"
        label={t('answerLabel', { name: note.child.firstName })}
        hint={t('answerHint')}
        multiline
      />
      <FailureNotice testID="answer-refusal" message={editor.refusal} />
      <Button testID="send-answer" icon="send" label={t('sendAnswer')} busy={editor.busy} onPress={editor.submit} />
    </Card>
  );
}

function AnswerCard({ answer, name }: { answer: ChildAnswer; name: string }): ReactElement {
  const t = useStoryText();
  const time = useClubTime();
  const { role } = useMe();
  const removal = useAction(['feedback', 'moderation'], () => api.delete(`/answers/${answer.id}`));

  async function remove(): Promise<void> {
    const question = { title: t('removeTitle'), message: t('removeBody'), confirmLabel: t('remove') };
    if (await askFirst(question)) removal.mutate();
  }

  return (
    <Card testID="child-answer">
      <Row wrap>
        <Words kind="small">{t('answerBy', { name, date: time.show(answer.createdAt, 'date') })}</Words>
        {answer.status !== 'delivered' && <Pill tone="bad" icon="slash" label={t(answer.status)} />}
      </Row>
      <Words selectable>{answer.text}</Words>
      {role === 'admin' && answer.status === 'delivered' && (
        <Button
          testID="remove-answer"
          look="danger"
          label={t('remove')}
          busy={removal.isPending}
          onPress={() => void remove()}
        />
      )}
    </Card>
  );
}

/** The question that ends a note, with what the child said to it. */
export function Question({ note }: { note: StoryNote }): ReactElement {
  const t = useStoryText();
  const name = note.child.firstName;
  return (
    <>
      <Card testID="question-for-child" style={styles.question}>
        <Words kind="overline" color={palette.onNavyQuiet}>
          {t('askChild', { name })}
        </Words>
        <Words kind="aloud" color={palette.onNavy}>
          {questionFor(note.stage, note.type)}
        </Words>
      </Card>
      {note.answers.map((answer) => (
        <AnswerCard key={answer.id} answer={answer} name={name} />
      ))}
      {note.canAnswer && <AnswerForm note={note} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { padding: space.xl, gap: space.sm, backgroundColor: palette.navy, borderColor: palette.navy },
});
