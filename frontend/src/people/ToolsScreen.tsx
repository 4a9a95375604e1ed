import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Medallion } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import { Page } from '@/components/Page';
import { useCommonText } from '@/text/common';
import { usePeopleText } from './text';

/** Each is a screen under /people. */
const TOOLS = [
  { name: 'import', icon: 'upload' },
  { name: 'move', icon: 'shuffle' },
  { name: 'reach', icon: 'radio' },
  { name: 'audit', icon: 'list' },
  { name: 'rules', icon: 'life-buoy' },
  { name: 'club', icon: 'settings' },
] as const;

export function ToolsScreen(): ReactElement {
  const t = usePeopleText();
  const common = useCommonText();
  return (
    <Page title={t('tools')} overline={common('people')}>
      {TOOLS.map(({ name, icon }) => (
        <RowCard
          key={name}
          testID={`open-${name}`}
          leading={<Medallion icon={icon} />}
          title={t(name)}
          detail={t(`${name}Hint`)}
          onPress={() => router.push(`/people/${name}`)}
        />
      ))}
    </Page>
  );
}
