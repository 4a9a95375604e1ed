import { RSVP_ANSWERS, type ClubEvent, type FamilyAnswer, type RsvpAnswer } from '@academy/contract/events';
import { childName, type ChildProfile } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReachability } from '@/api/reachability';
import { Medallion } from '@/components/Badges';
import { Button, Tap } from '@/components/Button';
import { Card } from '@/components/Card';
import { ANSWER_LOOKS } from '@/components/eventLooks';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row, RowOrColumn } from '@/components/Stack';
import { corner, palette, space, tones } from '@/components/theme';
import { toast } from '@/components/toast';
import { Words } from '@/components/Words';
import { ReminderLine } from '@/reminders/ReminderLine';
import { commonText } from '@/text/common';
import { useAnswering } from './queries';
import { useScheduleText } from './text';

interface RsvpCardProps {
  event: ClubEvent;
  child: ChildProfile;
  rsvp: FamilyAnswer;
}

export function RsvpCard({ event, child, rsvp }: RsvpCardProps): ReactElement {
  const t = useScheduleText();
  const answering = useAnswering(event.id, child.id);
  const name = childName(child);
  const scheduled = event.status === 'scheduled';
  // The tapped answer shows only while it is on its way, so a refusal puts the stored one back.
  const shown = answering.isPending ? answering.variables.answer : rsvp.answer;

  function choose(answer: RsvpAnswer): void {
    if (!useReachability.getState().connected) toast(commonText('offline'));
    else answering.mutate({ eventId: event.id, childId: child.id, answer });
  }

  function messageCoach(): void {
    const params = { childId: child.id, ...(rsvp.coachId && { withUserId: rsvp.coachId }) };
    router.push({ pathname: '/conversations/new', params });
  }

  return (
    <Card testID={`rsvp-${child.id}`}>
      <Row gap="md">
        <Medallion name={name} />
        <Words kind="strong">{name}</Words>
      </Row>
      {scheduled && (
        <RowOrColumn role="radiogroup" aria-label={t('answerFor', { name })} style={styles.options}>
          {RSVP_ANSWERS.map((answer) => {
            const { icon, tone } = ANSWER_LOOKS[answer];
            const chosen = answer === shown;
            const ink = chosen ? palette.onNavy : palette.navy;
            return (
              <Tap
                key={answer}
                testID={`rsvp-${answer.replace('_', '-')}-${child.id}`}
                role="radio"
                aria-checked={chosen}
                aria-label={t(answer)}
                disabled={event.answersClosed}
                onPress={() => choose(answer)}
                style={[styles.option, chosen && { backgroundColor: tones[tone].ink, borderColor: tones[tone].ink }]}
              >
                <Icon name={icon} color={ink} />
                <Words kind="strong" color={ink}>
                  {t(answer)}
                </Words>
              </Tap>
            );
          })}
        </RowOrColumn>
      )}
      {scheduled && event.answersClosed && (
        <>
          <Notice tone="caution" icon="lock" message={t('deadlinePassed')} />
          <Button
            testID={`message-coach-${child.id}`}
            look="secondary"
            icon="message-circle"
            label={t('messageCoach')}
            onPress={messageCoach}
          />
        </>
      )}
      <ReminderLine event={event} childId={child.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    borderRadius: corner.control,
  },
});
