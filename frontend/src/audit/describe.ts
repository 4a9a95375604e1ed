import type { AuditEntry } from '@academy/contract/audit';
import { ACTS, type useAuditText } from './text';

type Text = ReturnType<typeof useAuditText>;

const GONE = { user: 'goneUser', child: 'goneChild', squad: 'goneSquad' } as const;

export function nameIn(t: Text, entry: AuditEntry, type: keyof typeof GONE, id: unknown): string {
  return entry.names[String(id)] ?? t(GONE[type]);
}

/** An action without words of its own reads as it is spelt: `squad.added` is "Squad added". */
export function headline(t: Text, { action }: AuditEntry): string {
  const key = action.replace('.', '_');
  if (key in ACTS) return t(key as keyof typeof ACTS);
  const words = key.replace('two_step', 'two-step').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Whom the entry is about, and what changed. */
export function particulars(t: Text, entry: AuditEntry): string {
  const { targetType, targetId, detail } = entry;
  const { userId, childId, from, to } = detail;
  const side = (value: unknown): string => (targetType === 'child' ? nameIn(t, entry, 'squad', value) : String(value));
  return [
    userId && nameIn(t, entry, 'user', userId),
    childId && nameIn(t, entry, 'child', childId),
    targetType && targetType in GONE && nameIn(t, entry, targetType as keyof typeof GONE, targetId),
    from && to && t('change', { from: side(from), to: side(to) }),
    String(detail.role ?? detail.method ?? detail.reason ?? '').replaceAll('_', ' '),
  ]
    .filter(Boolean)
    .join(' · ');
}
