import type { RsvpChoice } from '@academy/contract/events';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { failureWords, refusalOf } from '@/api/failures';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { toast } from '@/components/toast';
import { Words } from '@/components/Words';
import { notices } from '@/device/notices';
import { useLock } from '@/lock/store';
import { openPath } from '@/navigation/openPath';
import { useReminderText } from '@/reminders/text';
import { useMe } from '@/session/useMe';

/** Opens what a tapped notification is about, and sends the answer if it was Going or Not going that was tapped. */
export function NotificationTaps(): ReactElement | null {
  const t = useReminderText();
  const { children } = useMe();
  const locked = useLock((lock) => lock.locked);
  const about = ({ childId }: RsvpChoice): { child: string } => ({
    child: children.find(({ id }) => id === childId)?.firstName ?? t('yourChild'),
  });
  const { mutate, reset, error, variables } = useMutation({
    mutationFn: (choice: RsvpChoice) => api.put('/rsvps', choice),
    onSuccess: (_rsvp, choice) => toast(t(`sent_${choice.answer}`, about(choice))),
    onSettled: () => void refreshTopics('events'),
  });

  useEffect(() => {
    // The system keeps the last tap, so it is heard once the app is unlocked.
    if (locked) return;
    return notices.onOpen(({ path, choice }) => {
      openPath(path);
      if (choice) mutate(choice);
    });
  }, [locked, mutate]);

  if (!error || !variables || locked) return null;
  // A toast could be missed by someone who has already put the phone away.
  return (
    <Dialog title={t('notSent')} onClose={reset}>
      <Words testID="answer-not-sent">{t(`notSent_${variables.answer}`, about(variables))}</Words>
      <Words kind="small">{failureWords(error)}</Words>
      {!refusalOf(error) && <Button testID="resend-answer" label={t('tryAgain')} onPress={() => mutate(variables)} />}
      <Button testID="close-not-sent" look="secondary" label={t('close')} onPress={reset} />
    </Dialog>
  );
}
