import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Waiting } from '@/components/states';
import { Words } from '@/components/Words';
import { useAcceptRules, useRules } from './queries';
import { RulesText } from './RulesText';
import { usePrivacyText } from './text';

interface FirstRunRules {
  text: ReactElement;
  /** Goes beside the buttons, to say that pressing one accepts. */
  statement: ReactElement | null;
  /** Records nothing unless the rules are on screen. */
  accept(): void;
}

export function useFirstRunRules(): FirstRunRules {
  const t = usePrivacyText();
  const { data, error } = useRules();
  const acceptance = useAcceptRules();
  if (!data) {
    return { text: error ? <Notice message={t('rulesUnavailable')} /> : <Waiting />, statement: null, accept() {} };
  }
  return {
    text: <RulesText {...data} />,
    statement: <Words kind="strong">{t('continuingAccepts')}</Words>,
    accept: () => void (data.acceptedAt || acceptance.mutate(data.version)),
  };
}
