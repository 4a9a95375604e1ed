import { linkChanges } from '@academy/contract/links';
import { api } from '@/api/client';
import { changedFields } from '@/components/forms/changedFields';

/** Sends only what was edited, so that a page left open cannot give a child back to an adult unlinked meanwhile. */
export async function saveEdits<Links extends 'guardianIds' | 'coachIds'>(
  url: string,
  links: Links,
  opened: Record<Links, string[]>,
  edited: Record<Links, string[]>,
): Promise<void> {
  const change = changedFields(opened, edited);
  if (links in change) {
    const current = (await api.get<Record<Links, string[]>>(url))[links];
    const { added, removed } = linkChanges(opened[links], edited[links]);
    change[links] = [...new Set([...current, ...added])].filter((id) => !removed.includes(id));
  }
  await api.patch(url, change);
}
