import { describe, expect, test } from 'vitest';
import { PHRASE_BANK, tryAtHome } from '../src/phrases';
import { shareWarnings } from '../src/shareWarnings';

const groups = Object.values(PHRASE_BANK).flatMap((stage) => Object.values(stage));
const texts = groups.flatMap((group) => [...group.strengths, ...group.focusAreas].map(({ text }) => text));

function warningsOf(body: string, strengths: string[] = []): string[] {
  const reader = { stage: 'early' as const, firstName: 'Maya', squadNames: ['Maya', 'Sam', 'Zoë', 'Will', 'Mark'] };
  return shareWarnings({ title: 'Saturday', body, strengths, focusAreas: [] }, reader).map(({ kind }) => kind);
}

describe('the phrase bank', () => {
  test('holds at least 160 distinct phrases that fit a box and raise no warning', () => {
    expect(new Set(texts).size).toBe(texts.length);
    expect(texts.length).toBeGreaterThanOrEqual(160);
    expect(texts.filter((text) => text.length > 80 || warningsOf(text).length > 0)).toEqual([]);
  });

  test('gives each focus area its own thing to try, also when words are added', () => {
    for (const area of groups.flatMap((group) => group.focusAreas)) {
      expect(tryAtHome(area.text)).toBe(area.tryAtHome);
      expect(tryAtHome(`${area.text.toLowerCase()}, on the left`)).toBe(area.tryAtHome);
    }
    expect(tryAtHome('Throw-ins')).toBeUndefined();
  });
});

describe('warnings before sharing', () => {
  test.each([
    ['You passed to Sam.', 'namesTeammate'],
    ['Zoë’s cross found you.', 'namesTeammate'],
    ['You set up Will.', 'namesTeammate'],
    ['You are quicker than the others.', 'comparesOrLabels'],
    ['Our best player.', 'comparesOrLabels'],
    ['A bit lazy today.', 'comparesOrLabels'],
    ['You are a natural!', 'comparesOrLabels'],
    ['Small for your age.', 'commentsOnBody'],
    ['Try to lose some weight.', 'commentsOnBody'],
    ['You’re too short.', 'commentsOnBody'],
    ['go '.repeat(51), 'tooLong'],
  ])('warns of %s', (body, kind) => expect(warningsOf(body)).toEqual([kind]));

  test.each([
    'Maya, you did better than last week and tried your best.',
    'Same again! Mark your player. Will you try it? You will.',
    'Lovely weight of pass, and your body shape was open.',
    'Your touch was heavy, so take small steps and play short passes.',
    'You helped the others, and it was a natural next step.',
    'go '.repeat(50),
  ])('passes %s', (body) => expect(warningsOf(body)).toEqual([]));

  test('reads the points too', () => expect(warningsOf('Well done.', ['Helped Sam'])).toEqual(['namesTeammate']));
});
