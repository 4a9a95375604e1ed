import { FIRST_STEPS, type FirstStep, type FirstSteps } from '@academy/contract/firstSteps';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '@/api/usePaged';
import { Medallion, Pill } from '@/components/Badges';
import { Tap } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useFirstStepsText } from './text';

const PATHS: Record<FirstStep, string> = {
  rules: '/people/rules',
  twoStep: '/settings/security',
  children: '/people/import',
  coaches: '/people?section=squads',
  invitations: '/people/import',
};

function StepRow({ step, number, isDone }: { step: FirstStep; number: number; isDone: boolean }): ReactElement {
  const t = useFirstStepsText();
  return (
    <Tap
      testID={`first-step-${number}`}
      aria-label={isDone ? t('stepDone', { step: t(step) }) : undefined}
      onPress={() => router.push(PATHS[step])}
      style={styles.step}
    >
      {isDone ? <Medallion icon="check" tone="good" /> : <Medallion name={String(number)} tone="action" />}
      <Column gap="xs" grow>
        <Words kind="strong" color={isDone ? palette.quiet : undefined}>
          {t(step)}
        </Words>
        {!isDone && <Words kind="small">{t(`${step}Hint`)}</Words>}
      </Column>
      <Icon name="chevron-right" />
    </Tap>
  );
}

/** Tells a new club's admin what to do first. */
export function FirstStepsCard(): ReactElement | null {
  const t = useFirstStepsText();
  const runsClub = useMe().role === 'admin';
  const remaining = useRecord<FirstSteps>('people', runsClub ? '/club/first-steps' : null).data?.remaining;
  if (!remaining?.length) return null;
  const count = FIRST_STEPS.length;
  return (
    <Card testID="first-steps">
      <Row wrap style={styles.head}>
        <Words kind="heading">{t('title')}</Words>
        <Pill tone="action" label={t('progress', { done: count - remaining.length, count })} />
      </Row>
      {FIRST_STEPS.map((step, index) => (
        <StepRow key={step} step={step} number={index + 1} isDone={!remaining.includes(step)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
