import type { Contact, Conversation, NewConversation } from '@academy/contract/messages';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { api } from '@/api/client';
import { usePaged } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Waiting } from '@/components/states';
import { useAction } from '@/components/useAction';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { roleAndChild } from './captions';
import { useMessagesText } from './text';

/** A link that names the person goes straight to their thread, and falls back to the list if it cannot. */
export function NewConversationScreen(): ReactElement {
  const t = useMessagesText();
  const { childId, withUserId } = useRouteIds<{ childId?: string; withUserId?: string }>();
  const {
    mutate: start,
    isPending,
    isError,
  } = useAction(['messages'], async (input: NewConversation) => {
    const { id } = await api.post<Conversation>('/conversations', input);
    router.replace(`/conversations/${id}`);
  });
  useEffect(() => {
    if (withUserId) start({ withUserId, childId: childId || undefined });
  }, [start, withUserId, childId]);

  const choosing = !withUserId || isError;
  const contacts = usePaged<Contact>(
    'messages',
    '/conversations/contacts',
    { childId: childId || undefined, limit: 100 },
    choosing,
  );
  // One person can be offered once for each child.
  const rows = contacts.data?.map((contact) => ({ id: `${contact.id}:${contact.childId}`, contact }));

  return (
    <Page scroll={false} overline={t('title')} title={t('newMessage')}>
      {choosing ? (
        <PagedList
          testID="contacts"
          query={{ ...contacts, data: rows }}
          header={<Words kind="small">{t('chooseContact')}</Words>}
          renderItem={({ contact }) => (
            <RowCard
              testID="contact"
              leading={<Medallion name={contact.displayName} />}
              title={contact.displayName}
              detail={roleAndChild(contact.role, contact.childName)}
              onPress={() => isPending || start({ withUserId: contact.id, childId: contact.childId })}
            />
          )}
          empty={{ icon: 'users', title: t('noContacts'), hint: t('noContactsHint') }}
        />
      ) : (
        <Waiting />
      )}
    </Page>
  );
}
