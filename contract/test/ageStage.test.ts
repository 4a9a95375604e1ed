import { expect, test } from 'vitest';
import { ageGroupNumber, ageStage } from '../src/ageStage';

const JANUARY_2027 = Date.parse('2027-01-06');

test.each([
  'U10',
  'u10s',
  'Under 10',
  ' under-10’s ',
  'U 10',
  'U.10 Girls',
  'Under Tens',
  '10U',
  'GU10',
  'Und 10',
  '10',
  '10s',
  'U9/U10',
  'U9/10',
  'Year 5',
  'U10 (7v7)',
  'U10 - 11-a-side',
  'U10 2026/27',
  'Ｕ１０',
])('%j is the under-tens', (typed) => {
  expect(ageGroupNumber(typed)).toBe(10);
});

test.each(['', 'Juniors', '2017', '7v7', 'U2017', 'U99', 'Team 10', 'Five-a-side'])(
  '%j names no age group',
  (typed) => {
    expect(ageGroupNumber(typed)).toBeNull();
  },
);

test.each([
  ['U8', 'early'],
  ['U9', 'foundation'],
  ['U11', 'foundation'],
  ['U12', 'youth'],
  ['Under sixteens', 'youth'],
  ['U17', 'senior'],
])('%s is the %s stage, whatever the birth year', (ageGroup, stage) => {
  expect(ageStage({ ageGroup, birthYear: 2017 }, JANUARY_2027)).toBe(stage);
});

test('without an age group the birth year decides, and moves on in September', () => {
  const child = { ageGroup: 'Juniors', birthYear: 2016 };
  expect(ageStage(child, Date.parse('2026-09-01'))).toBe('foundation');
  expect(ageStage(child, Date.parse('2027-08-31'))).toBe('foundation');
  expect(ageStage(child, Date.parse('2027-09-01'))).toBe('youth');
});
