import type { ReactElement } from 'react';
import { Medallion } from './Badges';
import type { Glyph } from './Icon';
import { Column, Row } from './Stack';
import type { Tone } from './theme';
import { Words } from './Words';

export function HintedHeading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <Column gap="xs">
      <Words kind="heading">{title}</Words>
      <Words kind="small">{hint}</Words>
    </Column>
  );
}

export function IconHeading({ title, ...look }: { title: string; icon: Glyph; tone: Tone }): ReactElement {
  return (
    <Row gap="md">
      <Medallion {...look} />
      <Words kind="heading">{title}</Words>
    </Row>
  );
}

/** The words of a row, which take the room between its icon and its action. */
export function RowWords({ title, detail }: { title: string; detail?: string | null }): ReactElement {
  return (
    <Column gap="xs" grow>
      <Words kind="strong">{title}</Words>
      {!!detail && <Words kind="small">{detail}</Words>}
    </Column>
  );
}
