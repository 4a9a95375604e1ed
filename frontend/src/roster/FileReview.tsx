import { useState, type ReactElement } from 'react';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { FailureNotice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { ColumnMatching } from './ColumnMatching';
import { Findings } from './Findings';
import { useRosterText } from './text';
import type { RosterImport } from './useRosterImport';

export function FileReview({ roster }: { roster: RosterImport }): ReactElement {
  const t = useRosterText();
  const common = useCommonText();
  const [columnsOpen, setColumnsOpen] = useState(false);
  const { attempt, preview, failure, answer } = roster;
  const mustMatch = preview?.question === 'columns';
  const isUpdate = preview && (preview.unchanged > 0 || preview.changes.some(({ kind }) => kind !== 'add'));
  const shortYear = attempt?.choices.shortYear ?? null;
  // An answer that is still on its way must not be lost to the next one.
  const columns = (preview?.columns ?? []).map((column, index) => ({
    ...column,
    meaning: attempt?.choices.columns?.[index] ?? column.meaning,
  }));

  return (
    <>
      <Card>
        <Words kind="heading">{attempt?.document.name}</Words>
        {preview && !mustMatch && (
          <Row wrap>
            <Pill tone="action" label={t('read', { count: preview.children.length })} />
            {preview.unchanged > 0 && <Pill label={t('unchanged', { count: preview.unchanged })} />}
          </Row>
        )}
        {isUpdate && <Words kind="small">{t('leaversStay')}</Words>}
        {preview && preview.sheets.length > 1 && (
          <Chips
            testID="roster-sheet"
            label={t('sheet')}
            choices={preview.sheets.map((value) => ({ value, label: value }))}
            value={preview.sheet}
            onChoose={(sheet) => answer({ sheet, columns: undefined })}
          />
        )}
        <FailureNotice testID="roster-failure" message={failure} />
        <ButtonRow>
          <Button
            testID="roster-choose"
            look="secondary"
            label={t('chooseAnother')}
            busy={roster.reading}
            disabled={roster.importing}
            onPress={() => void roster.chooseFile()}
          />
          {!!failure && (
            <Button testID="roster-retry" look="plain" label={common('retry')} onPress={() => answer({})} />
          )}
          {preview && !mustMatch && (
            <Button
              testID="roster-columns"
              look="secondary"
              label={t(columnsOpen ? 'hideColumns' : 'checkColumns')}
              onPress={() => setColumnsOpen(!columnsOpen)}
            />
          )}
        </ButtonRow>
      </Card>
      {preview && preview.spellings.length > 0 && (
        <Card>
          <Words kind="strong">{t('spelling')}</Words>
          <Chips
            testID="roster-spelling"
            label={t('spelling')}
            choices={preview.spellings.map(({ encoding, example }) => ({ value: encoding, label: example }))}
            value={attempt?.choices.encoding ?? null}
            onChoose={(encoding) => answer({ encoding: encoding ?? undefined })}
          />
        </Card>
      )}
      {(preview?.question === 'shortYear' || shortYear) && (
        <Card>
          <Words kind="strong">{t('shortYear')}</Words>
          <Chips
            testID="roster-year"
            label={t('shortYear')}
            choices={[
              { value: 'last' as const, label: t('yearLast') },
              { value: 'first' as const, label: t('yearFirst') },
            ]}
            value={shortYear}
            onChoose={(place) => answer({ shortYear: place ?? undefined })}
          />
        </Card>
      )}
      {preview && columnsOpen && !mustMatch && (
        <ColumnMatching columns={columns} onMatch={(meanings) => answer({ columns: meanings })} />
      )}
      {preview && !roster.owesSpelling && <Findings preview={preview} ticked={roster.ticked} onTick={roster.tick} />}
      {mustMatch && <ColumnMatching columns={columns} onMatch={(meanings) => answer({ columns: meanings })} />}
    </>
  );
}
