import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useMailState } from './queries';
import { useReachText } from './text';

/** Goes where an admin is about to send email that would not arrive. */
export function MailWarning(): ReactElement | null {
  const t = useReachText();
  const state = useMailState();
  if (!state || state === 'working') return null;
  return <Notice testID="mail-warning" tone="caution" icon="mail" message={t(`${state}Warning`)} />;
}
