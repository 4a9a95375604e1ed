import type { Me } from '@academy/contract/people';
import type { PreferencesChange } from '@academy/contract/preferences';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Labelled } from '@/components/forms/Labelled';
import { Toggle } from '@/components/forms/Toggle';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { updateMe } from '@/session/store';
import { useMe } from '@/session/useMe';
import { useSettingsText } from './text';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const LEADS = [0, 30, HOUR_MIN, 2 * HOUR_MIN, 4 * HOUR_MIN, DAY_MIN, 2 * DAY_MIN, 7 * DAY_MIN];
const CATEGORIES = ['feed', 'events', 'feedback', 'messages'] as const;

/** A change shows at once, and goes back with a toast if the server does not take it. */
function usePreferences(): [Me, (change: PreferencesChange) => void] {
  const me = useMe();
  const { mutate, isPending, variables } = useAction(['people'], async (change: PreferencesChange) =>
    updateMe(await api.patch<Me>('/users/me', change)),
  );
  const pending = isPending ? variables : undefined;
  return [{ ...me, ...pending, notifyPrefs: { ...me.notifyPrefs, ...pending?.notifyPrefs } }, mutate];
}

export function ReminderChoices(): ReactElement {
  const t = useSettingsText();
  const [{ remindersEnabled, reminderLeadMin, reminderEmails }, change] = usePreferences();
  const leads = [...new Set([...LEADS, reminderLeadMin])].sort((a, b) => a - b);

  function leadWords(minutes: number): string {
    if (minutes === 0) return t('atStart');
    if (minutes % DAY_MIN === 0) return t('days', { count: minutes / DAY_MIN });
    return minutes % HOUR_MIN === 0 ? t('hours', { count: minutes / HOUR_MIN }) : t('minutes', { count: minutes });
  }

  return (
    <Card>
      <Toggle
        testID="reminders-enabled"
        label={t('remindMe')}
        hint={remindersEnabled ? undefined : t('remindersOff')}
        value={remindersEnabled}
        onChange={(on) => change({ remindersEnabled: on })}
      />
      {remindersEnabled && (
        <Labelled label={t('lead')} hint={t('leadHint')}>
          <Chips
            testID="default-lead"
            label={t('lead')}
            choices={leads.map((value) => ({ value, label: leadWords(value) }))}
            value={reminderLeadMin}
            onChoose={(minutes) => change({ reminderLeadMin: minutes })}
          />
        </Labelled>
      )}
      <Toggle
        testID="reminder-emails"
        label={t('reminderEmails')}
        hint={t('reminderEmailsHint')}
        value={reminderEmails}
        onChange={(on) => change({ reminderEmails: on })}
      />
    </Card>
  );
}

export function ReminderPreferences(): ReactElement {
  const t = useSettingsText();
  return (
    <>
      <Words kind="heading">{t('reminders')}</Words>
      <ReminderChoices />
    </>
  );
}

export function AlertPreferences(): ReactElement {
  const t = useSettingsText();
  const [{ notifyPrefs }, change] = usePreferences();
  return (
    <>
      <Words kind="heading">{t('alerts')}</Words>
      <Card>
        {CATEGORIES.map((category) => (
          <Toggle
            key={category}
            testID={`notify-${category}`}
            label={t(category)}
            value={notifyPrefs[category]}
            onChange={(on) => change({ notifyPrefs: { [category]: on } })}
          />
        ))}
      </Card>
    </>
  );
}
