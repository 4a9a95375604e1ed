import type { QueuedReport } from '@academy/contract/moderation';
import { useState, type ReactElement } from 'react';
import { usePaged } from '@/api/usePaged';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Words } from '@/components/Words';
import { PendingImages } from '@/feed/PendingImages';
import { usePendingImageCount } from '@/feed/queries';
import { ReportCard } from './ReportCard';
import { useModerationText } from './text';

const STATUSES = ['open', 'actioned', 'dismissed'] as const;

export function ModerationScreen(): ReactElement {
  const t = useModerationText();
  const [status, setStatus] = useState<QueuedReport['status']>('open');
  const reports = usePaged<QueuedReport>('moderation', '/reports', { status });
  const choices = STATUSES.map((value) => ({ value, label: t(value) }));
  const imagesWait = usePendingImageCount() > 0;
  const showsOpen = status === 'open';
  // A flagged message can be urgent, so pictures never push it out of sight.
  const reportsWait = !!reports.data?.length;
  const images = showsOpen && !!(reports.data ?? reports.error) && <PendingImages />;
  return (
    <Page scroll={false} overline={t('overline')} title={t('title')}>
      <PagedList
        testID="reports"
        query={reports}
        header={
          <>
            <Chips testID="status" label={t('status')} choices={choices} value={status} onChoose={setStatus} />
            {!reportsWait && images}
            {showsOpen && imagesWait && <Words kind="heading">{t('messages')}</Words>}
          </>
        }
        footer={reportsWait && images}
        renderItem={(report) => <ReportCard report={report} />}
        empty={
          showsOpen
            ? { icon: 'shield', title: t('noneOpen'), hint: t('noneOpenHint') }
            : { icon: 'archive', title: t('noneDecided') }
        }
      />
    </Page>
  );
}
