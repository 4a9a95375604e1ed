import { COLUMN_MEANINGS, type ColumnMeaning, type RosterColumn } from '@academy/contract/roster';
import { useState, type ReactElement } from 'react';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useCommonText } from '@/text/common';
import { useRosterText } from './text';

interface ColumnMatchingProps {
  columns: RosterColumn[];
  onMatch: (meanings: ColumnMeaning[]) => void;
}

export function ColumnMatching({ columns, onMatch }: ColumnMatchingProps): ReactElement {
  const t = useRosterText();
  const common = useCommonText();
  const [open, setOpen] = useState<number | null>(null);
  const headingOf = (index: number): string => columns[index]?.heading || t('columnNumber', { number: index + 1 });

  function labelOf(meaning: ColumnMeaning): string {
    const slot = /\d/.exec(meaning)?.[0];
    if (slot) return t(meaning.endsWith('Name') ? 'guardianName' : 'guardianEmail', { slot });
    return t(meaning as Exclude<ColumnMeaning, `guardian${string}`>);
  }

  function match(chosen: ColumnMeaning): void {
    onMatch(columns.map(({ meaning }, index) => (index === open ? chosen : meaning)));
    setOpen(null);
  }

  return (
    <Column gap="sm">
      <Words kind="heading">{t('columns')}</Words>
      {columns.map(({ example, meaning }, index) => (
        <RowCard
          key={index}
          testID={`roster-column-${index}`}
          title={headingOf(index)}
          detail={example}
          trailing={<Pill label={labelOf(meaning)} tone={meaning === 'unused' ? 'neutral' : 'good'} />}
          onPress={() => setOpen(index)}
        />
      ))}
      {open !== null && (
        <Dialog title={t('columnQuestion', { heading: headingOf(open) })} onClose={() => setOpen(null)}>
          <Chips
            testID="roster-meaning"
            label={headingOf(open)}
            choices={COLUMN_MEANINGS.map((value) => ({ value, label: labelOf(value) }))}
            value={columns[open]?.meaning ?? 'unused'}
            onChoose={match}
          />
          <Button
            testID="roster-meaning-cancel"
            look="secondary"
            label={common('cancel')}
            onPress={() => setOpen(null)}
          />
        </Dialog>
      )}
    </Column>
  );
}
