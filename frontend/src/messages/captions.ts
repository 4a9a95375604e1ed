import type { Conversation } from '@academy/contract/messages';
import type { Role } from '@academy/contract/people';
import { commonText } from '@/text/common';
import { messagesText } from './text';

export function roleAndChild(role: Role | undefined, child: string | null): string {
  if (!role) return child ? messagesText('aboutChild', { child }) : '';
  return child ? messagesText('about', { role: commonText(role), child }) : commonText(role);
}

/** A member sees the other's name, and a silent admin sees both. */
export function captionsOf(conversation: Conversation, myId: string): { title: string; detail: string } {
  const [first, second] = conversation.members.filter((member) => member.id !== myId);
  return {
    title:
      first && second
        ? messagesText('pair', { first: first.displayName, second: second.displayName })
        : (first?.displayName ?? messagesText('formerMember')),
    detail: roleAndChild(second ? undefined : first?.role, conversation.childName),
  };
}
