import type { Correspondent, Message } from '@academy/contract/messages';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { pageColumn } from '@/components/Page';
import { useAction } from '@/components/useAction';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { SentBubble, UnsentBubble } from './bubbles';
import { ReportDialog } from './ReportDialog';
import { useMessagesText } from './text';
import type { Thread } from './thread';
import { loadEarlier } from './threadCache';
import type { Unsent } from './unsent';

interface MessageListProps {
  conversationId: string;
  members: Correspondent[];
  thread: Thread | undefined;
  unsent: Unsent[];
  onEdit?: (message: Unsent) => void;
}

export function MessageList({ conversationId, members, thread, unsent, onEdit }: MessageListProps): ReactElement {
  const t = useMessagesText();
  const me = useMe();
  const time = useClubTime();
  const [reporting, setReporting] = useState<Message | null>(null);
  const [reasons, setReasons] = useState<Record<string, string>>({});
  const earlier = useAction([], () => loadEarlier(conversationId));

  function renderMessage(message: Message | Unsent): ReactElement {
    if ('state' in message) return <UnsentBubble message={message} onEdit={onEdit && (() => onEdit(message))} />;
    const own = message.senderId === me.id;
    const sender = members.find((member) => member.id === message.senderId);
    const name = own ? t('you') : (sender?.displayName ?? t('formerMember'));
    const byline = t('byline', { name, time: time.recent(message.createdAt) });
    return <SentBubble text={message.text} byline={byline} own={own} onReport={() => setReporting(message)} />;
  }

  return (
    <>
      <FlatList
        inverted
        testID="thread"
        tabIndex={0}
        data={[...(thread?.messages ?? []), ...unsent].reverse()}
        keyExtractor={(message) => ('state' in message ? message.clientId : message.id)}
        renderItem={({ item }) => renderMessage(item)}
        contentContainerStyle={[pageColumn, styles.list]}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          thread?.olderCursor ? (
            <Button
              testID="earlier-messages"
              look="plain"
              label={t('earlier')}
              busy={earlier.isPending}
              onPress={() => earlier.mutate()}
            />
          ) : null
        }
      />
      {reporting && (
        <ReportDialog
          message={reporting}
          draft={reasons[reporting.id] ?? ''}
          onClose={(draft) => {
            setReasons({ ...reasons, [reporting.id]: draft });
            setReporting(null);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 } });
