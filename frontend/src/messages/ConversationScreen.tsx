import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Notice } from '@/components/Notice';
import { Page, pageColumn } from '@/components/Page';
import { Blank, LastUpdated, NotLoaded, shownData } from '@/components/states';
import { space } from '@/components/theme';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { captionsOf } from './captions';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMessagesText } from './text';
import { useThread } from './threadCache';
import { forgetUnsent, useUnsent, type Unsent } from './unsent';
import { useConversation } from './useConversation';
import { useMarkThreadRead } from './useMarkThreadRead';

function OpenConversation({ id }: { id: string }): ReactElement {
  const t = useMessagesText();
  const me = useMe();
  const conversationQuery = useConversation(id);
  const threadQuery = useThread(id);
  const unsent = useUnsent().all.filter((message) => message.conversationId === id);
  const [draft, setDraft] = useState('');
  useLeaveGuard(draft.trim() !== '');

  const conversation = shownData(conversationQuery);
  const thread = conversation && shownData(threadQuery);
  useMarkThreadRead(id, thread?.messages.findLast((message) => message.senderId !== me.id)?.seq);
  const captions = conversation && captionsOf(conversation, me.id);
  const loading = {
    ...threadQuery,
    error: conversationQuery.error ?? threadQuery.error,
    refetch: () => Promise.all([conversationQuery.refetch(), threadQuery.refetch()]),
  };

  function edit(message: Unsent): void {
    setDraft([draft, message.text].filter(Boolean).join('\n'));
    forgetUnsent([message]);
  }

  const footer = conversation?.canSend ? (
    <Composer conversation={conversation} draft={draft} onChange={setDraft} />
  ) : (
    conversation && <Words kind="small">{t(conversation.memberIds.includes(me.id) ? 'closed' : 'silentReading')}</Words>
  );

  return (
    <Page scroll={false} overline={captions?.detail} title={captions?.title ?? t('conversation')} footer={footer}>
      <View style={[pageColumn, styles.notices]}>
        <Notice testID="safeguarding" icon="shield" message={t('safeguarding')} />
        {thread ? <LastUpdated query={threadQuery} /> : <NotLoaded query={loading} />}
        {thread?.messages.length === 0 && unsent.length === 0 && (
          <Blank icon="message-circle" title={t('emptyThread')} />
        )}
      </View>
      <MessageList
        conversationId={id}
        members={conversation?.members ?? []}
        thread={thread}
        unsent={unsent}
        onEdit={conversation?.canSend ? edit : undefined}
      />
    </Page>
  );
}

export function ConversationScreen(): ReactElement {
  const { id } = useRouteIds<{ id: string }>();
  // An alert can swap the conversation in place, and a draft must not follow it to someone else.
  return <OpenConversation key={id} id={id} />;
}

const styles = StyleSheet.create({ notices: { paddingBottom: space.sm } });
