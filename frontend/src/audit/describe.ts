import type { AuditEntry } from '@academy/contract/audit';
import { ROSTER_COUNTS } from '@/roster/text';
import { dotted } from '@/text/dotted';
import { ACTS, TERMS, type useAuditText } from './text';

type Text = ReturnType<typeof useAuditText>;

const GONE = { user: 'goneUser', child: 'goneChild', squad: 'goneSquad' } as const;
const COUNTS = [...ROSTER_COUNTS, 'children', 'deviceCount'] as const;

export function nameIn(t: Text, entry: AuditEntry, type: keyof typeof GONE, id: unknown): string {
  return entry.names[String(id)] ?? t(GONE[type]);
}

/** An action without words of its own reads as it is spelt: `squad.added` is "Squad added". */
export function headline(t: Text, { action }: AuditEntry): string {
  const key = action.replace('.', '_');
  if (key in ACTS) return t(key as keyof typeof ACTS);
  const words = key.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Whom the entry is about, and what changed. */
export function particulars(t: Text, entry: AuditEntry): string {
  const { targetType, targetId, detail } = entry;
  const { userId, childId, from, to, requiredOfCoaches } = detail;
  const name = (type: keyof typeof GONE, id: unknown): string => nameIn(t, entry, type, id);
  const term = (value: unknown): string => (String(value) in TERMS ? t(value as keyof typeof TERMS) : '');
  const side = (value: unknown): string => (targetType === 'child' ? name('squad', value) : term(value));
  const isThread = targetType === 'conversation';
  return dotted(
    isThread && t('between', { guardian: name('user', detail.guardianId), staff: name('user', detail.staffId) }),
    userId && name('user', userId),
    childId && (isThread ? t('about', { child: name('child', childId) }) : name('child', childId)),
    targetType && targetType in GONE && name(targetType as keyof typeof GONE, targetId),
    from && to && t('change', { from: side(from), to: side(to) }),
    term(detail.role ?? detail.method ?? detail.reason ?? detail.action),
    requiredOfCoaches !== undefined && t(requiredOfCoaches ? 'nowRequired' : 'nowOptional'),
    ...COUNTS.map((counted) => detail[counted] && t(counted, { count: Number(detail[counted]) })),
  );
}
