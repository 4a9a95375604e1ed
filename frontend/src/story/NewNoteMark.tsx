import type { ReactElement } from 'react';
import { Pill } from '@/components/Badges';
import { useNewestNote } from '@/feedback/noteQueries';
import { useIsUnread } from './readMarks';
import { useStoryText } from './text';

/** Shows while a child's newest note is unread. */
export function NewNoteMark({ childId }: { childId: string }): ReactElement | null {
  const t = useStoryText();
  const newest = useNewestNote(childId);
  const isUnread = useIsUnread();
  return newest && isUnread(newest) ? <Pill label={t('unread')} tone="caution" /> : null;
}
