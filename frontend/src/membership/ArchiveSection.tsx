import type { Child } from '@academy/contract/directory';
import type { Archived } from '@academy/contract/membership';
import { childName } from '@academy/contract/people';
import { useState, type ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { TickBox } from '@/components/forms/TickBox';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { toast } from '@/components/toast';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useCommonText } from '@/text/common';
import { useMembershipText } from './text';

function ArchiveDialog({ child, onClose }: { child: Child; onClose: () => void }): ReactElement {
  const t = useMembershipText();
  const common = useCommonText();
  const [endAccess, setEndAccess] = useState(true);
  const archiving = useAction(['people', 'bookings', 'events', 'feedback'], async () => {
    const count = (await api.post<Archived>(`/children/${child.id}/archive`, { endAccess })).suspendedIds.length;
    toast(count ? t('archivedWith', { count }) : t('archivedAlone'));
  });

  function archive(): void {
    onClose();
    archiving.mutate();
  }

  return (
    <Dialog title={t('archiveQuestion', { name: childName(child) })} onClose={onClose}>
      <Words>{t('archiveEffect')}</Words>
      <TickBox
        testID="end-access"
        label={t('endAccess')}
        hint={t('endAccessHint')}
        value={endAccess}
        onChange={setEndAccess}
      />
      <Button testID="archive-confirm" look="danger" label={t('archive')} onPress={archive} />
      <Button testID="archive-cancel" look="secondary" label={common('cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function ArchivedNotice({ child }: { child: Child }): ReactElement | null {
  const t = useMembershipText();
  const time = useClubTime();
  const restoring = useAction(['people', 'events', 'feedback'], () => api.post(`/children/${child.id}/restore`));
  if (!child.archivedAt) return null;

  async function restore(): Promise<void> {
    const title = t('restoreQuestion', { name: childName(child) });
    const question = { title, message: t('restoreEffect'), confirmLabel: t('restore'), destructive: false };
    if (await askFirst(question)) restoring.mutate();
  }

  return (
    <Column>
      <Notice tone="caution" icon="archive" message={t('archivedOn', { when: time.show(child.archivedAt, 'date') })} />
      <ButtonRow>
        <Button
          testID="restore-child"
          look="secondary"
          icon="rotate-ccw"
          label={t('restore')}
          busy={restoring.isPending}
          onPress={() => void restore()}
        />
      </ButtonRow>
    </Column>
  );
}

export function ArchiveSection({ child }: { child: Child }): ReactElement {
  const t = useMembershipText();
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <Words kind="heading">{t('leaving')}</Words>
      <Words kind="small">{t('leavingHint')}</Words>
      <ButtonRow>
        <Button
          testID="archive-child"
          look="danger"
          icon="archive"
          label={t('archive')}
          onPress={() => setAsking(true)}
        />
      </ButtonRow>
      {asking && <ArchiveDialog child={child} onClose={() => setAsking(false)} />}
    </Card>
  );
}
