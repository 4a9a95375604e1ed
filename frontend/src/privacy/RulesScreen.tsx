import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Loaded } from '@/components/states';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useAcceptRules, useRules } from './queries';
import { RulesText } from './RulesText';
import { usePrivacyText } from './text';

export function RulesScreen(): ReactElement {
  const t = usePrivacyText();
  const me = useMe();
  const time = useClubTime();
  const query = useRules();
  const acceptance = useAcceptRules();
  const edit = (
    <IconButton testID="edit-rules" icon="edit-2" label={t('edit')} onPress={() => router.push('/people/rules')} />
  );
  return (
    <Page title={t('rulesAndWelfare')} overline={me.club.name} action={me.role === 'admin' && edit}>
      <Loaded query={query}>
        {(rules) => (
          <>
            <Card>
              <RulesText {...rules} />
            </Card>
            {rules.acceptedAt ? (
              <Notice
                testID="rules-accepted"
                tone="good"
                icon="check"
                message={t('youAccepted', { date: time.show(rules.acceptedAt, 'date') })}
              />
            ) : (
              <Button
                testID="accept-rules"
                label={t('accept')}
                busy={acceptance.isPending}
                onPress={() => acceptance.mutate(rules.version)}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
