import { tryAtHome } from '@academy/contract/phrases';
import type { ReactElement } from 'react';
import { Words } from '@/components/Words';
import { usePhraseText } from '@/feedback/phraseText';

export function TryAtHome({ focusArea }: { focusArea: string }): ReactElement | null {
  const t = usePhraseText();
  const idea = tryAtHome(focusArea);
  return idea ? <Words kind="small">{t('tryAtHome', { idea })}</Words> : null;
}
