import type { QueuedReport, ReportsQuery } from '@academy/contract/moderation';
import type { Role } from '@academy/contract/people';

export interface QueueFilter extends ReportsQuery {
  id?: string;
  moderatesOwn: boolean;
}

interface AuthorColumns {
  senderId: string | null;
  displayName: string | null;
  role: Role | null;
  authorStatus: string | null;
}

export function toAuthor({ senderId, displayName, role, authorStatus }: AuthorColumns): QueuedReport['author'] {
  if (!senderId || !displayName || !role) return null;
  return { id: senderId, displayName, role, suspended: authorStatus === 'suspended' };
}
