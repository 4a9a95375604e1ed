import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { IconHeading } from '@/components/headings';
import { Page } from '@/components/Page';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { saveFile } from '@/device/saveFile';
import { useCommonText } from '@/text/common';
import { FileReview } from './FileReview';
import { InvitationsCard } from './InvitationsCard';
import { OutcomeCard } from './OutcomeCard';
import { useRosterText } from './text';
import { useRosterImport } from './useRosterImport';

async function saveTemplate(): Promise<void> {
  // As text, it would lose the byte order mark.
  const bytes = await api.request<ArrayBuffer>({ url: '/roster/template', responseType: 'arraybuffer' });
  await saveFile('roster-template.csv', 'text/csv', new Uint8Array(bytes));
}

function FileChoice({ onChoose }: { onChoose: () => void }): ReactElement {
  const t = useRosterText();
  const template = useAction([], saveTemplate);
  return (
    <Card>
      <IconHeading icon="upload" tone="action" title={t('chooseTitle')} />
      <Words>{t('chooseHint')}</Words>
      <Words kind="small">{`${t('keptHint')} ${t('againHint')}`}</Words>
      <ButtonRow>
        <Button testID="roster-choose" label={t('choose')} onPress={onChoose} />
        <Button
          testID="roster-template"
          look="secondary"
          icon="download"
          label={t('template')}
          busy={template.isPending}
          onPress={() => template.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}

export function ImportScreen(): ReactElement {
  const t = useRosterText();
  const common = useCommonText();
  const roster = useRosterImport();
  const { attempt, preview, outcome, ticked, owesSpelling } = roster;
  useLeaveGuard(!!attempt && ticked.length + Object.keys(attempt.choices).length > 0);
  const ready = preview && preview.changes.length > 0 && !preview.problems.some(({ blocking }) => blocking);
  const count = ticked.length + (preview?.changes.filter(({ needsTick }) => !needsTick).length ?? 0);
  const choose = (): void => void roster.chooseFile();

  return (
    <Page
      title={t('title')}
      overline={common('people')}
      footer={
        ready && (
          <Button
            testID="roster-import"
            label={owesSpelling ? t('chooseSpelling') : t('import', { count })}
            busy={roster.importing}
            disabled={count === 0 || owesSpelling || roster.reading}
            onPress={roster.run}
          />
        )
      }
    >
      {attempt ? (
        <FileReview roster={roster} />
      ) : (
        <>
          {outcome && <OutcomeCard outcome={outcome} />}
          <InvitationsCard />
          {outcome ? (
            <ButtonRow>
              <Button
                testID="roster-children"
                look="secondary"
                label={t('seeChildren')}
                onPress={() => router.push('/people?section=children')}
              />
              <Button testID="roster-choose" look="secondary" label={t('chooseAnother')} onPress={choose} />
            </ButtonRow>
          ) : (
            <FileChoice onChoose={choose} />
          )}
        </>
      )}
    </Page>
  );
}
