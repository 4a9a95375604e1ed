import { SECOND_MS } from '@academy/contract/time';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Medallion } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowWords } from '@/components/headings';
import type { Glyph } from '@/components/Icon';
import { Row } from '@/components/Stack';
import type { Tone } from '@/components/theme';
import { toast } from '@/components/toast';
import { reportCrash } from '@/device/crashReports';
import { ringSettings } from '@/device/ringSettings';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { CheckRow } from './CheckRow';
import { useCheckText } from './checkText';
import { allowExactAlarms } from './exactAlarms';
import { rearmReminders, syncReminders } from './sync';
import { allowNotifications } from './usePermission';
import { usePhoneFacts } from './usePhoneFacts';
import { checkPhone, verdictOf, type Check, type CheckName, type Verdict } from './verdict';

const TEST_DELAY_S = 10;

type Outlook = Verdict | 'notSet' | 'browser';

const LOOKS: Record<Outlook, { icon: Glyph; tone: Tone }> = {
  ready: { icon: 'check-circle', tone: 'good' },
  mayBeLate: { icon: 'clock', tone: 'caution' },
  silent: { icon: 'volume-x', tone: 'caution' },
  wontRing: { icon: 'bell-off', tone: 'bad' },
  notSet: { icon: 'alert-circle', tone: 'bad' },
  browser: { icon: 'monitor', tone: 'action' },
};

const FIXES: Record<CheckName, () => Promise<void>> = {
  permission: allowNotifications,
  sound: () => ringSettings.openSound().then(syncReminders),
  'exact-alarms': allowExactAlarms,
  battery: () => ringSettings.openBattery().then(rearmReminders),
};

function Headline({ outlook }: { outlook: Outlook }): ReactElement {
  const t = useCheckText();
  const byEmail = useMe().reminderEmails && (outlook === 'wontRing' || outlook === 'browser');
  return (
    <Row gap="md" testID="ring-verdict" aria-live="polite">
      <Medallion {...LOOKS[outlook]} />
      <RowWords title={t(outlook)} detail={t(byEmail ? `${outlook}EmailHint` : `${outlook}Hint`)} />
    </Row>
  );
}

function TestButton(): ReactElement {
  const t = useCheckText();
  function ring(): void {
    const notice = { title: t('testTitle'), body: t('testBody'), path: '/settings/reminders' };
    ringSettings.ringTest(TEST_DELAY_S * SECOND_MS, notice).then(
      () => toast(t(Platform.OS === 'web' ? 'testSetInBrowser' : 'testSet', { count: TEST_DELAY_S })),
      () => toast(t('testFailed')),
    );
  }
  return <Button testID="test-reminder" look="secondary" icon="bell" label={t('test')} onPress={ring} />;
}

/** Whether this phone will ring, with the way to put each fault right. */
export function PhoneCheck({ hasGaps }: { hasGaps: boolean }): ReactElement | null {
  const t = useCheckText();
  const time = useClubTime();
  const [facts, reread] = usePhoneFacts();
  if (!facts) return null;
  const { exactAlarmsAllowedAt, lastBackgroundRun } = facts;
  const inBrowser = Platform.OS === 'web';
  const checks = checkPhone(facts);
  const verdict = verdictOf(checks);
  const outlook = hasGaps && verdict !== 'wontRing' ? 'notSet' : verdict;

  function renderCheck({ name, finding, verdict: effect }: Check): ReactElement {
    // The exact-alarm switch may have been turned off since it was last seen.
    const canAct = effect !== 'ready' || finding === 'exactSeenAllowed';
    const fix = (): void => void FIXES[name]().catch(reportCrash).finally(reread);
    return (
      <CheckRow
        key={name}
        testID={`check-${name}`}
        {...LOOKS[effect]}
        {...(inBrowser && effect !== 'ready' && { tone: 'caution' })}
        title={t(name)}
        detail={t(finding, { date: exactAlarmsAllowedAt ? time.show(exactAlarmsAllowedAt, 'date') : '' })}
        action={
          canAct && (
            <Button
              testID={`fix-${name}`}
              look={effect === 'ready' || inBrowser ? 'secondary' : 'primary'}
              label={t(`fix-${name}`)}
              onPress={fix}
            />
          )
        }
      />
    );
  }

  return (
    <Card>
      <Headline outlook={inBrowser ? 'browser' : outlook} />
      {checks.map(renderCheck)}
      {!inBrowser && (
        <CheckRow
          testID="check-background"
          icon="refresh-cw"
          tone="neutral"
          title={t('background')}
          detail={
            lastBackgroundRun ? t('backgroundRan', { time: time.recent(lastBackgroundRun) }) : t('backgroundNever')
          }
        />
      )}
      {(inBrowser || verdict !== 'wontRing') && <TestButton />}
    </Card>
  );
}
