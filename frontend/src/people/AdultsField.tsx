import type { Account, NamedAdult } from '@academy/contract/directory';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { usePaged } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { Button, IconButton, Tap } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FormDialog } from '@/components/forms/FormDialog';
import { fieldTestId, Labelled, type FieldProps } from '@/components/forms/Labelled';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { NotLoaded } from '@/components/states';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { InvitationFields, useInvitation } from './invitationForm';
import { SearchBox } from './SearchBox';
import { usePeopleText } from './text';
import { useSettledSearch } from './useSettledSearch';

const SUGGESTIONS = 4;

interface AdultsFieldProps {
  /** The names of those whom the field starts with. */
  linked: NamedAdult[];
  searchLabel: string;
  staffOnly?: boolean;
}

interface InviteDialogProps {
  role: 'parent' | 'coach';
  onInvited: (account: Account) => void;
  onClose: () => void;
}

function InviteDialog({ role, onInvited, onClose }: InviteDialogProps): ReactElement {
  const t = usePeopleText();
  const editor = useInvitation(role, onInvited);
  return (
    <FormDialog
      testID="invite"
      editor={editor}
      title={t(`invite_${role}`)}
      saveLabel={t('inviteAndAdd')}
      onClose={onClose}
    >
      <InvitationFields editor={editor} />
    </FormDialog>
  );
}

/** Holds user ids, picked by search because a club has too many adults to list. */
export function AdultsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  linked,
  searchLabel,
  staffOnly,
}: FieldProps<Values> & AdultsFieldProps): ReactElement {
  const t = usePeopleText();
  const { field, fieldState } = useController({ control, name });
  const ids: string[] = field.value;
  const [known, setKnown] = useState(linked);
  const [typed, setTyped] = useState('');
  const [inviting, setInviting] = useState(false);
  const role = staffOnly ? 'coach' : 'parent';
  const search = useSettledSearch(typed);
  const query = usePaged<Account>('people', '/users', { search, role: staffOnly ? 'staff' : undefined, limit: 30 });
  const candidates = query.data?.filter((account) => !ids.includes(account.id));
  const tooMany = (candidates?.length ?? 0) > SUGGESTIONS;
  // Offering the first few of a whole club would only invite a mistap that opens a child to a stranger.
  const offered = tooMany && !search ? [] : candidates?.slice(0, SUGGESTIONS);
  const testID = fieldTestId(name);

  function add(adult: NamedAdult): void {
    setKnown([...known.filter(({ id }) => id !== adult.id), adult]);
    field.onChange([...ids, adult.id]);
    setTyped('');
    setInviting(false);
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Card>
        {known
          .filter(({ id }) => ids.includes(id))
          .map(({ id, displayName }) => (
            <Row key={id} gap="md">
              <Tap
                testID={`${testID}-open`}
                role="link"
                onPress={() => router.push(`/people/adult?id=${id}`)}
                style={[styles.candidate, styles.grow]}
              >
                <Medallion name={displayName} tone="action" />
                <Words kind="strong" color={palette.action}>
                  {displayName}
                </Words>
              </Tap>
              <IconButton
                testID={`${testID}-remove`}
                icon="x"
                label={t('remove', { name: displayName })}
                onPress={() => field.onChange(ids.filter((kept) => kept !== id))}
              />
            </Row>
          ))}
        <SearchBox testID={testID} label={searchLabel} value={typed} onChangeText={setTyped} />
        {!candidates && <NotLoaded query={query} />}
        {offered?.map((account) => (
          <Tap key={account.id} testID={`${testID}-add`} onPress={() => add(account)} style={styles.candidate}>
            <Icon name="plus-circle" color={palette.action} />
            <Column gap="xs" grow>
              <Words kind="label">{t('add', { name: account.displayName })}</Words>
              <Words kind="small">{account.email}</Words>
            </Column>
          </Tap>
        ))}
        {candidates?.length === 0 && !!search && <Words kind="small">{t('noMatch', { search })}</Words>}
        {tooMany && !!search && <Words kind="small">{t('typeForMore')}</Words>}
        <ButtonRow>
          <Button
            testID={`${testID}-invite`}
            look="secondary"
            icon="user-plus"
            label={t(`invite_${role}`)}
            onPress={() => setInviting(true)}
          />
        </ButtonRow>
      </Card>
      {inviting && <InviteDialog role={role} onInvited={add} onClose={() => setInviting(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  candidate: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
});
