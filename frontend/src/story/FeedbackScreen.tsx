import type { Feedback } from '@academy/contract/feedback';
import { childName } from '@academy/contract/people';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { Loaded, shownData } from '@/components/states';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { EarlierVersions } from './EarlierVersions';
import { NoteActions } from '@/feedback/NoteActions';
import { NoteByline, NotePills, NotePoints } from './NoteParts';
import { useNote } from '@/feedback/queries';
import { useStageText } from '@/feedback/stageText';
import { useFeedbackText } from '@/feedback/text';

function WholeNote({ note }: { note: Feedback }): ReactElement {
  const t = useFeedbackText();
  const stageText = useStageText();
  const time = useClubTime();
  const { role } = useMe();
  return (
    <>
      {note.visibility === 'draft' && <Notice tone="caution" icon="lock" message={t('draftNotice')} />}
      <Card testID="feedback-note" style={styles.note}>
        <Column gap="sm">
          <NotePills note={note} />
          <Words kind="heading">{note.title}</Words>
          <NoteByline note={note} />
          {note.event && (
            <Row>
              <Icon name="calendar" size={16} />
              <Words kind="small">
                {t('eventLine', { title: note.event.title, date: time.show(note.event.startAt, 'day') })}
              </Words>
            </Row>
          )}
        </Column>
        <Words selectable>{note.body}</Words>
        <NotePoints content={note} />
      </Card>
      <Card testID="question-for-child" style={styles.question}>
        <Words kind="overline" color={palette.onNavyQuiet}>
          {t('askChild', { name: note.child.firstName })}
        </Words>
        <Words kind="heading" color={palette.onNavy}>
          {stageText(`${note.stage}_${note.type}_question`)}
        </Words>
      </Card>
      <NoteActions note={note} />
      {role === 'admin' && !!note.editedAt && <EarlierVersions noteId={note.id} />}
    </>
  );
}

export function FeedbackScreen(): ReactElement {
  const t = useFeedbackText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNote(id);
  const note = shownData(query);
  const edit = note?.canEdit && (
    <Button
      testID="edit-feedback"
      look="secondary"
      icon="edit-3"
      label={t('edit')}
      onPress={() => router.push(`/feedback/edit?id=${note.id}`)}
    />
  );
  return (
    <Page overline={note && childName(note.child)} title={t('feedback')} action={edit}>
      <Loaded query={query}>{(loaded) => <WholeNote note={loaded} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.lg },
  question: { gap: space.sm, backgroundColor: palette.navy, borderColor: palette.navy },
});
