import { AUDIT_KINDS, type AuditEntry, type AuditKind } from '@academy/contract/audit';
import type { Account } from '@academy/contract/directory';
import { useState, type ReactElement } from 'react';
import { usePaged, useRecord } from '@/api/usePaged';
import { Medallion } from '@/components/Badges';
import { RowCard } from '@/components/Card';
import { Chips } from '@/components/Chips';
import type { Glyph } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { headline, nameIn, particulars } from './describe';
import { useAuditText } from './text';

const ALARMING = ['sign_in.failed', 'sign_in.token_reused', 'user.suspended', 'family.erased'];
const ICONS: Record<string, Glyph> = {
  sign_in: 'log-in',
  password: 'key',
  two_step: 'key',
  user: 'user',
  child: 'user',
  guardian: 'link',
  coach: 'link',
  squad: 'flag',
  conversation: 'eye',
  family: 'database',
  deletion: 'trash-2',
  rules: 'book-open',
  roster: 'upload',
};

function EntryRow({ entry, previous }: { entry: AuditEntry; previous?: AuditEntry }): ReactElement {
  const t = useAuditText();
  const clock = useClubTime();
  const time = clock.show(entry.at, 'time');
  const when = entry.actorId ? t('by', { time, name: nameIn(t, entry, 'user', entry.actorId) }) : time;
  const icon = ICONS[entry.action.replace(/\..*/, '')] ?? 'shield';
  return (
    <Column>
      {(!previous || clock.day(previous.at) !== clock.day(entry.at)) && (
        <Words kind="heading">{clock.show(entry.at, 'date')}</Words>
      )}
      <RowCard
        testID="audit-entry"
        title={headline(t, entry)}
        detail={[particulars(t, entry), when].filter(Boolean).join('\n')}
        leading={<Medallion icon={icon} tone={ALARMING.includes(entry.action) ? 'bad' : 'neutral'} />}
      />
    </Column>
  );
}

export function AuditScreen(): ReactElement {
  const t = useAuditText();
  const common = useCommonText();
  const { userId } = useRouteIds<{ userId?: string }>();
  const [kind, setKind] = useState<AuditKind | null>(null);
  const query = usePaged<AuditEntry>('people', '/audit', { kind, userId });
  const person = useRecord<Account>('people', userId ? `/users/${userId}` : null).data;
  const choices = [null, ...AUDIT_KINDS].map((value) => ({ value, label: t(value ?? 'all') }));
  return (
    <Page title={t('title')} overline={common('people')} scroll={false}>
      <PagedList
        testID="audit-list"
        query={query}
        renderItem={(entry, previous) => <EntryRow entry={entry} previous={previous} />}
        empty={{ icon: 'list', title: t('empty'), hint: t('emptyHint') }}
        header={
          <>
            {person && <Notice icon="user" message={t('onePerson', { name: person.displayName })} />}
            <Chips testID="audit-kind" label={t('kind')} choices={choices} value={kind} onChoose={setKind} />
          </>
        }
      />
    </Page>
  );
}
