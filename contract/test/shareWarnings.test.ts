import { expect, test } from 'vitest';
import { shareWarnings } from '../src/shareWarnings';
import { GOOD_NOTES } from './fixtures/goodNotes';

const SQUAD =
  'Maya Sam Zoë Will Mark Max Grace Hope May Jack Chase Joy Miles Rose Drew Summer Victoria Harry Jordan June Nick April Faith Al Łukasz';
const INITIALS = { Jack: 'O', Zoë: 'Š', Hope: 'I' };
const THEIRS = 'Sam, you kept trying your turns all morning.';
const teammates = SQUAD.split(' ').map((firstName) => ({
  firstName,
  lastInitial: INITIALS[firstName] ?? 'T',
  bodies: firstName === 'Sam' ? [THEIRS] : [],
}));

function warningsOf(body, stage = 'early', { firstName = 'Maya', lastInitial = 'B', ...fields } = {}) {
  const note = { title: 'Saturday', body, strengths: [], focusAreas: [], ...fields };
  return shareWarnings(note, { stage, firstName, lastInitial, teammates }).map(({ kind }) => kind);
}

const WORTH_A_LOOK = {
  namesTeammate: [
    'You passed to Sam.',
    'Zoë’s cross found you.',
    'Zoe and you made a good pair.',
    'nice pass to sam today',
    'You set up Will.',
    'Will passed and you scored.',
    'Grace’s throw found you.',
    'Hope and you worked well.',
    'You helped Max up.',
    'Lovely one-two with Łukasz.',
    'Well done for cheering Sam T. on.',
    ...['Harry', 'Jack', 'Max', 'Grace', 'Will', 'harry', 'sam', 'MAX'].map((name) => `${name}, you kept going.`),
    'What a morning. Grace, that turn was lovely.',
    'Will, well done today.',
    'Max! What a save.',
    'Jack - great running.',
    'Harry you kept going.',
    'You and Sam Taylor combined well.',
    'Jack O’Brien found you twice.',
    'Will T. found you twice.',
    'You found Zoë Šimić twice.',
  ],
  repeatsTeammate: ['Maya, you kept trying your turns all morning.', 'you kept trying your turns all morning!'],
  comparesOrLabels: [
    'You are quicker than the others.',
    'Our best player.',
    'A bit lazy today.',
    'You are a natural!',
    'Not as brave as your brother.',
    'You are behind the rest.',
    'The fastest in the squad.',
    'Such a gifted child.',
    'Do not be a ball hog.',
    'You could be the next Messi.',
    'You were the only one who did not try.',
    'You are falling behind your teammates.',
    'One of our weakest passers.',
    'Your brother was much better at this age.',
    'Everyone else managed the drill.',
    'Well done. Nobody else in the group can do that.',
    'You will never be a defender.',
    'A bit of a cry baby.',
    'You have a bad attitude.',
  ],
  commentsOnBody: [
    'Small for your age.',
    'Try to lose some weight.',
    'You’re too short.',
    'You look a bit unfit.',
    'Use your height more.',
    'She is very skinny.',
    'You need to bulk up.',
    'Carrying a few extra pounds.',
    'For such a short lad you head it well.',
  ],
  hardWords: [
    'Work on transitions.',
    'Find the half-space.',
    'You demonstrated good balance.',
    'Good spatial awareness.',
  ],
  tooLong: ['Go on. '.repeat(26)],
  longSentence: [
    'You ran and you turned and you stopped and then you went again and when the ball got away you ran after it and got it back.',
  ],
};

test.each(Object.entries(WORTH_A_LOOK).flatMap(([kind, bodies]) => bodies.map((body) => [kind, body])))(
  'warns of %s: %s',
  (kind, body) => expect(warningsOf(body)).toEqual([kind]),
);

test.each(Object.entries(GOOD_NOTES))('ordinary good notes for the %s stage raise nothing', (stage, notes) => {
  const warned = notes.split('\n').map((body) => [body, ...warningsOf(body, stage)]);
  expect(warned.filter((found) => found.length > 1)).toEqual([]);
});

test.each([
  'Chase, tackle, pass. You did all three!',
  'Joy, effort and a big smile today.',
  'Mark, then look for the ball.',
  'Faith, Maya. It will come.',
  'Hope I see that turn again.',
  'Hope I’ll see that turn again.',
  'May you always play with that smile.',
  'When you chase, you win it back.',
  'Watch how Sam Kerr and Harry Kane find space.',
  'Coach Sam Taylor saw your turn.',
])('a word or a stranger is not a teammate: %s', (body) => expect(warningsOf(body)).toEqual([]));

test('of two children with one first name, only the other’s surname is a teammate’s', () => {
  expect(warningsOf('You found Sam Taylor.', 'early', { firstName: 'Sam' })).toEqual(['namesTeammate']);
  expect(warningsOf('Well done, Sam Brown.', 'early', { firstName: 'Sam' })).toEqual([]);
  expect(warningsOf('Well done, Sam T.', 'early', { firstName: 'Sam', lastInitial: 'T' })).toEqual([]);
});

test('what is too hard or too long for a young child suits an older one', () => {
  const { hardWords, tooLong, longSentence } = WORTH_A_LOOK;
  for (const body of [...hardWords, ...tooLong, ...longSentence]) expect(warningsOf(body, 'youth')).toEqual([]);
});

test('the title and points are read too, and a child’s own name is never a teammate’s', () => {
  expect(warningsOf('Well done.', 'early', { strengths: ['Helped Sam'] })).toEqual(['namesTeammate']);
  expect(warningsOf('Well done.', 'early', { title: 'Our star player' })).toEqual(['comparesOrLabels']);
  expect(warningsOf('Well done.', 'early', { title: 'Max Effort' })).toEqual([]);
  expect(warningsOf('Well done, Sam.', 'early', { firstName: 'Sam' })).toEqual([]);
  expect(warningsOf('Well done, Ella-Rose.', 'early', { firstName: 'Ella-Rose' })).toEqual([]);
});
