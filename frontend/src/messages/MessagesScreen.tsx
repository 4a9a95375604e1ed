import type { Conversation, ConversationsQuery } from '@academy/contract/messages';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePaged } from '@/api/usePaged';
import { Medallion, Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { RowWords } from '@/components/headings';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import { palette } from '@/components/theme';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { captionsOf } from './captions';
import { useMessagesText } from './text';
import { useUnsent } from './unsent';

const SCOPES = ['mine', 'club'] as const;

function ConversationCard({ conversation }: { conversation: Conversation }): ReactElement {
  const t = useMessagesText();
  const time = useClubTime();
  const { id, preview, unread, activeAt } = conversation;
  const myId = useMe().id;
  const { title, detail } = captionsOf(conversation, myId);
  const stuck = useUnsent(({ all }) => all.some((each) => each.conversationId === id && each.state !== 'sending'));
  return (
    <Card testID="conversation" style={unread && styles.unread} onPress={() => router.push(`/conversations/${id}`)}>
      <Row gap="md">
        <Medallion name={title} icon={conversation.memberIds.includes(myId) ? undefined : 'users'} />
        <RowWords title={title} detail={detail} />
      </Row>
      <Column gap="xs">
        {!!preview && (
          <Words kind={unread ? 'strong' : 'body'} numberOfLines={2}>
            {preview}
          </Words>
        )}
        <Row wrap>
          {unread && <Pill testID="unread" tone="caution" icon="mail" label={t('unread')} />}
          {stuck && <Pill tone="bad" icon="alert-circle" label={t('notSent')} />}
          <Words kind="small">{time.recent(activeAt)}</Words>
        </Row>
      </Column>
    </Card>
  );
}

export function MessagesScreen(): ReactElement {
  const t = useMessagesText();
  const me = useMe();
  const [scope, setScope] = useState<ConversationsQuery['scope']>('mine');
  const conversations = usePaged<Conversation>('messages', '/conversations', { scope });
  const start = (
    <Button testID="new-message" label={t('newMessage')} onPress={() => router.push('/conversations/new')} />
  );
  const scopes = SCOPES.map((value) => ({ value, label: t(value) }));
  return (
    <Page tab scroll={false} overline={me.club.name} title={t('title')} action={start}>
      <PagedList
        testID="conversations"
        query={conversations}
        header={
          me.role === 'admin' && (
            <Chips testID="scope" label={t('scope')} choices={scopes} value={scope} onChoose={setScope} />
          )
        }
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={{ icon: 'message-circle', title: t('none'), hint: t(scope === 'mine' ? 'noneHint' : 'noneInClub') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ unread: { borderColor: palette.action } });
