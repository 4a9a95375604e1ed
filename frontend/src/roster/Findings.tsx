import type { RosterChange, RosterPreview, RosterProblem } from '@academy/contract/roster';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TickBox } from '@/components/forms/TickBox';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useRosterText } from './text';

const FIRST_SHOWN = 20;
const MORE_SHOWN = 100;

interface SectionProps<Item> {
  title: string;
  hint?: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  testID: string;
}

/** A file can have thousands of rows, so a section shows them a batch at a time. */
function Section<Item>({ title, hint, items, renderItem, testID }: SectionProps<Item>): ReactElement | null {
  const t = useRosterText();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <Card testID={testID}>
      <Words kind="heading">{title}</Words>
      {!!hint && <Words kind="small">{hint}</Words>}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          testID={`${testID}-more`}
          look="plain"
          label={t('more', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}

interface FindingsProps {
  preview: RosterPreview;
  ticked: string[];
  onTick: (id: string, on: boolean) => void;
}

export function Findings({ preview, ticked, onTick }: FindingsProps): ReactElement {
  const t = useRosterText();
  const faults = preview.problems.filter(({ blocking }) => blocking);
  const changes = faults.length > 0 ? [] : preview.changes;

  function problemRow({ row, message, blocking }: RosterProblem, index: number): ReactElement {
    const words = row ? t('atRow', { row, message }) : message;
    return <Notice key={index} tone={blocking ? 'caution' : 'neutral'} message={words} />;
  }

  function changeRow({ id, kind, child, birthYear, squad, row, emails }: RosterChange): ReactElement {
    const values = { child, squad, row, emails: emails.join(', ') };
    if (kind === 'add' || kind === 'move') {
      return (
        <Column key={id} gap="xs">
          <Words kind="strong">{t(kind, values)}</Words>
          <Words kind="small">{[t('born', { birthYear }), ...emails].join(' · ')}</Words>
        </Column>
      );
    }
    return (
      <TickBox
        key={id}
        testID={`roster-tick-${row}`}
        label={t(kind, values)}
        hint={t(`${kind}Hint`, values)}
        value={ticked.includes(id)}
        onChange={(on) => onTick(id, on)}
      />
    );
  }

  return (
    <>
      <Section
        testID="roster-problems"
        title={t('problems', { count: faults.length })}
        hint={preview.question ? undefined : t('problemsHint')}
        items={faults}
        renderItem={problemRow}
      />
      <Section
        testID="roster-notes"
        title={t('notes')}
        items={preview.problems.filter(({ blocking }) => !blocking)}
        renderItem={problemRow}
      />
      <Section
        testID="roster-ticks"
        title={t('ticks')}
        items={changes.filter(({ needsTick }) => needsTick)}
        renderItem={changeRow}
      />
      <Section
        testID="roster-changes"
        title={t('changes')}
        hint={preview.newSquads.length > 0 ? t('newSquads', { names: preview.newSquads.join(', ') }) : undefined}
        items={changes.filter(({ needsTick }) => !needsTick)}
        renderItem={changeRow}
      />
      {faults.length === 0 && changes.length === 0 && <Notice tone="good" icon="check" message={t('upToDate')} />}
    </>
  );
}
