import { AGE_STAGES } from './ageStage';
import bank from './phraseBank.json' with { type: 'json' };
import { POINT_KINDS, type Corner, type Phrase } from './phrases';

interface Entry {
  /** A club's change to a phrase is stored against this, so it never changes and is never reused. */
  id: string;
  text: string;
  tryAtHome?: string;
  /** Only goalkeepers' phrases name one. The others are grouped by it. */
  corner?: string;
}

/** The bank that every club starts with. */
export const SHIPPED_PHRASES: Phrase[] = AGE_STAGES.flatMap((stage) =>
  Object.entries(bank[stage]).flatMap(([group, kinds]) =>
    POINT_KINDS.flatMap((kind) =>
      kinds[kind].map(({ id, text, tryAtHome = '', corner = group }: Entry) => ({
        id,
        stage,
        kind,
        corner: corner as Corner,
        forGoalkeepers: group === 'goalkeeping',
        text,
        tryAtHome,
        isOwn: false,
      })),
    ),
  ),
);
