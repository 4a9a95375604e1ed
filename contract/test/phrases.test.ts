import { expect, test } from 'vitest';
import { AGE_STAGES } from '../src/ageStage';
import { CORNERS, guidesFor, phraseInput, plainWords, POINT_KINDS } from '../src/phrases';
import { shareWarnings } from '../src/shareWarnings';
import { SHIPPED_PHRASES } from '../src/shippedPhrases';

const guide = (focusArea) => guidesFor({ strengths: [], focusAreas: [focusArea] }, SHIPPED_PHRASES)[0];

test('the bank holds at least 160 distinct phrases that an admin could have saved', () => {
  expect(SHIPPED_PHRASES.length).toBeGreaterThanOrEqual(160);
  for (const keyOf of [({ id }) => id, ({ text }) => plainWords(text)])
    expect(new Set(SHIPPED_PHRASES.map(keyOf)).size).toBe(SHIPPED_PHRASES.length);
  expect(SHIPPED_PHRASES.filter((phrase) => !phraseInput.isValidSync(phrase))).toEqual([]);
});

test('every stage has strengths and focus areas in each corner and for goalkeepers', () => {
  for (const stage of AGE_STAGES)
    for (const kind of POINT_KINDS) {
      const suited = SHIPPED_PHRASES.filter((phrase) => phrase.stage === stage && phrase.kind === kind);
      const groups = suited.map(({ forGoalkeepers, corner }) => (forGoalkeepers ? 'goal' : corner));
      expect(new Set(groups)).toEqual(new Set([...CORNERS, 'goal']));
    }
});

test('no phrase raises a warning at its own stage', () => {
  const warned = SHIPPED_PHRASES.filter(({ text, stage }) => {
    const note = { title: '', body: text, strengths: [], focusAreas: [] };
    return shareWarnings(note, { stage, firstName: 'Maya', teammates: [] }).length > 0;
  });
  expect(warned).toEqual([]);
});

test('a focus area keeps its corner and tip when words are added, and free text has neither', () => {
  for (const { text, corner, tryAtHome } of SHIPPED_PHRASES.filter(({ kind }) => kind === 'focusAreas'))
    for (const written of [text, `Next: ${text.toLowerCase()}, on the left`])
      expect(guide(written)).toEqual({ kind: 'focusAreas', text: written, corner, tryAtHome });
  for (const free of ['Throw-ins', 'Stopping the balloon', '⚽']) expect(guide(free)).toBeUndefined();
});
