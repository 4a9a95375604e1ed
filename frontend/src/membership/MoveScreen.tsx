import { distinctChildName, type Child } from '@academy/contract/directory';
import { MAX_MOVED } from '@academy/contract/membership';
import type { SquadLabel } from '@academy/contract/people';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { usePaged } from '@/api/usePaged';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { choicesOf } from '@/components/choicesOf';
import { TickBox } from '@/components/forms/TickBox';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column, RowOrColumn } from '@/components/Stack';
import { Blank } from '@/components/states';
import { space } from '@/components/theme';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { useCommonText } from '@/text/common';
import { useMembershipText } from './text';

export function MoveScreen(): ReactElement {
  const t = useMembershipText();
  const common = useCommonText();
  const { squads } = useMe();
  const [chosenFromId, setFromId] = useState<string>();
  const fromId = chosenFromId ?? squads[0]?.id ?? '';
  const [toId, setToId] = useState<string | null>(null);
  const [picked, setPicked] = useState<string[]>([]);
  const query = usePaged<Child>('people', '/children', { squadId: fromId || null, limit: MAX_MOVED });
  const listedIds = (query.data ?? []).map(({ id }) => id);
  const childIds = listedIds.filter((id) => picked.includes(id));
  const choices = choicesOf(squads);
  const destination = squads.find(({ id }) => id === toId && id !== fromId);
  const ready = destination && childIds.length > 0;
  const label = ready
    ? t('move', { count: childIds.length, squad: destination.name })
    : t(destination ? 'chooseChildren' : 'chooseSquad');
  const moving = useAction(['people', 'events', 'feedback'], async (squad: SquadLabel) => {
    await api.post('/children/move', { childIds, squadId: squad.id });
    toast(t('moved', { squad: squad.name }));
  });

  async function move(): Promise<void> {
    const question = {
      title: `${label}?`,
      message: t('moveEffect'),
      confirmLabel: t('moveConfirm'),
      destructive: false,
    };
    if (ready && (await askFirst(question))) moving.mutate(destination, { onSuccess: () => setPicked([]) });
  }

  if (squads.length < 2) {
    const add = <Button testID="add-squad-first" label={t('addSquad')} onPress={() => router.push('/people/squad')} />;
    return (
      <Page title={t('moveChildren')} overline={common('people')}>
        <Blank icon="flag" title={t('twoSquadsFirst')} hint={t('twoSquadsFirstHint')} action={add} />
      </Page>
    );
  }
  return (
    <Page
      title={t('moveChildren')}
      overline={common('people')}
      scroll={false}
      footer={
        <Button testID="move" label={label} disabled={!ready} busy={moving.isPending} onPress={() => void move()} />
      }
    >
      <PagedList
        testID="move-list"
        query={query}
        empty={{ icon: 'flag', title: t('emptySquad'), hint: t('emptySquadHint') }}
        renderItem={(child) => (
          <Card style={styles.child}>
            <TickBox
              testID="move-child"
              label={distinctChildName(child)}
              hint={t('born', { year: child.birthYear })}
              value={picked.includes(child.id)}
              onChange={(on) => setPicked(on ? [...picked, child.id] : picked.filter((id) => id !== child.id))}
            />
          </Card>
        )}
        header={
          <>
            <Words kind="small">{t('oldestFirst')}</Words>
            <Words kind="label">{t('from')}</Words>
            <Chips testID="move-from" label={t('from')} choices={choices} value={fromId} onChoose={setFromId} />
            <Words kind="label">{t('to')}</Words>
            <Chips<string | null>
              testID="move-to"
              label={t('to')}
              choices={choices.filter(({ value }) => value !== fromId)}
              value={toId}
              onChoose={setToId}
            />
            <RowOrColumn>
              <Column grow>
                <Words kind="heading">{t('whoMoves')}</Words>
              </Column>
              <Button
                testID="move-all"
                look="plain"
                label={t(childIds.length > 0 ? 'selectNone' : 'selectAll')}
                onPress={() => setPicked(childIds.length > 0 ? [] : listedIds)}
              />
            </RowOrColumn>
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ child: { paddingVertical: space.sm } });
