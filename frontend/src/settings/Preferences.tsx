import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Labelled } from '@/components/forms/Labelled';
import { Toggle } from '@/components/forms/Toggle';
import { Words } from '@/components/Words';
import { leadChoices } from '@/reminders/leadChoices';
import { useSettingsText } from './text';
import { usePreferences } from './usePreferences';

const CATEGORIES = ['feed', 'events', 'feedback', 'messages'] as const;

export function ReminderChoices(): ReactElement {
  const t = useSettingsText();
  const [{ remindersEnabled, reminderLeadMin, reminderEmails }, change] = usePreferences();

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
            choices={leadChoices(reminderLeadMin, t('atStart'))}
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
