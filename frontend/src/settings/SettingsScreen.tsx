import { childName } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Medallion } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { RowWords } from '@/components/headings';
import type { Glyph } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { useIsWide } from '@/components/useIsWide';
import { Words } from '@/components/Words';
import { askToSignOut } from '@/leaving/signOutQuestion';
import { LockToggle } from '@/lock/LockToggle';
import { destinationsFor } from '@/navigation/destinations';
import { RenameButton } from '@/people/Rename';
import { DeleteMyAccount, RulesRow } from '@/privacy/settingsRows';
import { RemindersOffBanner } from '@/reminders/RemindersOffBanner';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { AlertPreferences, ReminderPreferences } from './Preferences';
import { useSettingsText } from './text';

function LinkRow({ icon, path, ...row }: { icon: Glyph; path: string; title: string; testID: string }): ReactElement {
  return <RowCard {...row} leading={<Medallion icon={icon} />} onPress={() => router.push(path)} />;
}

function AdminLinks(): ReactElement {
  const t = useSettingsText();
  const common = useCommonText();
  // On a wide screen the side rail already leads to these.
  const destinations = useIsWide() ? [] : destinationsFor('admin').filter((destination) => destination.adminOnly);
  return (
    <>
      <Words kind="heading">{t('runClub')}</Words>
      {destinations.map(({ name, icon, path }) => (
        <LinkRow key={name} testID={`settings-${name}`} icon={icon} path={path} title={common(name)} />
      ))}
      <LinkRow testID="settings-club" icon="settings" path="/people/club" title={t('clubDetails')} />
    </>
  );
}

function LinkedChildren(): ReactElement | null {
  const t = useSettingsText();
  const { children, squads, role } = useMe();
  if (children.length === 0 && role !== 'parent') return null;
  return (
    <>
      <Words kind="heading">{t('children')}</Words>
      {children.length === 0 && <Notice message={t('noChildren')} />}
      {children.map((child) => (
        <RowCard
          key={child.id}
          testID="linked-child"
          title={childName(child)}
          detail={squads.find((squad) => squad.id === child.squadId)?.name}
          leading={<Medallion name={childName(child)} tone="good" />}
          onPress={() => router.push(`/players/${child.id}`)}
        />
      ))}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useSettingsText();
  const common = useCommonText();
  const me = useMe();

  return (
    <Page title={common('settings')} overline={me.club.name}>
      <RemindersOffBanner explained />
      <Card>
        <Row gap="md">
          <Medallion name={me.displayName} />
          <RowWords title={me.displayName} detail={common(me.role)} />
          <RenameButton userId="me" displayName={me.displayName} />
        </Row>
        <Words kind="small">{me.email}</Words>
      </Card>
      {me.role === 'admin' && <AdminLinks />}
      <LinkedChildren />
      <ReminderPreferences />
      <LinkRow testID="settings-reminders" icon="clock" path="/settings/reminders" title={t('upcoming')} />
      <AlertPreferences />
      <Words kind="heading">{t('account')}</Words>
      <LinkRow testID="settings-password" icon="lock" path="/settings/password" title={t('password')} />
      <LinkRow testID="settings-security" icon="shield" path="/settings/security" title={t('security')} />
      <LockToggle />
      <RulesRow />
      <Button testID="sign-out" look="danger" icon="log-out" label={t('signOut')} onPress={() => void askToSignOut()} />
      <DeleteMyAccount />
    </Page>
  );
}
