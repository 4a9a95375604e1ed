import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { Medallion } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { saveFile } from '@/device/saveFile';
import { useCommonText } from '@/text/common';
import { FileReview } from './FileReview';
import { InvitationsCard } from './InvitationsCard';
import { useRosterText } from './text';
import { useRosterImport } from './useRosterImport';

async function saveTemplate(): Promise<void> {
  // As text, it would lose the byte order mark.
  const bytes = await api.request<ArrayBuffer>({ url: '/roster/template', responseType: 'arraybuffer' });
  await saveFile('roster-template.csv', 'text/csv', new Uint8Array(bytes));
}

export function ImportScreen(): ReactElement {
  const t = useRosterText();
  const common = useCommonText();
  const roster = useRosterImport();
  const template = useAction([], saveTemplate);
  const { attempt, preview, outcome, ticked } = roster;
  const ready = preview && preview.changes.length > 0 && !preview.problems.some(({ blocking }) => blocking);
  const count = ticked.length + (preview?.changes.filter(({ needsTick }) => !needsTick).length ?? 0);

  return (
    <Page
      title={t('title')}
      overline={common('people')}
      footer={
        ready && (
          <Button
            testID="roster-import"
            label={t('import', { count })}
            busy={roster.importing}
            disabled={count === 0 || roster.reading}
            onPress={roster.run}
          />
        )
      }
    >
      {attempt ? (
        <FileReview roster={roster} />
      ) : (
        <>
          {outcome && <Notice tone="good" icon="check" message={t('imported', { ...outcome })} />}
          <InvitationsCard />
          <Card>
            <Medallion icon="upload" tone="action" />
            <Words kind="heading">{t('chooseTitle')}</Words>
            <Words>{t('chooseHint')}</Words>
            <Words kind="small">{t('keptHint')}</Words>
            <Row wrap>
              <Button
                testID="roster-choose"
                look={outcome ? 'secondary' : 'primary'}
                label={t('choose')}
                onPress={() => void roster.chooseFile()}
              />
              <Button
                testID="roster-template"
                look="secondary"
                icon="download"
                label={t('template')}
                busy={template.isPending}
                onPress={() => template.mutate()}
              />
            </Row>
          </Card>
        </>
      )}
    </Page>
  );
}
