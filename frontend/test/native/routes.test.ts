import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from 'expo-router/testing-library';
import { actAs, launch, onServer, openApp, signIn } from './support';

const EVERYONE = ['parent', 'coach', 'admin'];
const STAFF = ['coach', 'admin'];
const FAMILY = ['parent', 'coach'];
const COACH = ['coach'];
const ADMIN = ['admin'];

// A route's file, who opens it, something that it shows once loaded, and its query. `:name` is a demo record's id.
const CASES = [
  ['(tabs)/index', EVERYONE, 'Drop-off has moved to the Mill Lane gate'],
  ['(tabs)/schedule', EVERYONE, /U\d+ training/],
  ['(tabs)/bookings', EVERYONE, 'Goalkeeping clinic'],
  ['(tabs)/player', FAMILY, /Maya|Emeka|Ruby/],
  ['(tabs)/player', ADMIN, /Foxes/],
  ['(tabs)/messages', EVERYONE, /Dan Mercer|Amara Okafor/],
  ['conversations/:conversation', EVERYONE, 'Perfect, thank you.'],
  ['conversations/new', EVERYONE, /Dan Mercer|Helen Whitaker|Amara Okafor/],
  ['coverage/:squad', ADMIN, 'Jude W.'],
  ['events/:event', EVERYONE, 'U10 at Thornbury Colts'],
  ['events/edit', STAFF, 'U10 at Thornbury Colts', '?id=:event'],
  ['feedback/:note', EVERYONE, 'Winning it back against Oakfield'],
  ['feedback/edit', COACH, 'Winning it back against Oakfield', '?id=:note'],
  ['moderation', ADMIN, /This is the second message like this/],
  ['notifications', EVERYONE, 'Holiday camp is open for booking'],
  ['people/index', ADMIN, /Amara Okafor/],
  ['people/adult', ADMIN, /parent@demo\.example/, '?id=:adult'],
  ['people/audit', ADMIN, /Helen Whitaker/],
  ['people/child', ADMIN, 'Maya', '?id=:child'],
  ['people/club', ADMIN, 'Europe/London'],
  ['people/import', ADMIN, /template/i],
  ['people/invite', ADMIN, 'Coach'],
  ['people/move', ADMIN, /Foxes/],
  ['people/reach', ADMIN, /\d+ of \d+|\d%/],
  ['people/rules', ADMIN, /welfare@demo\.example/],
  ['people/tools', ADMIN, 'Audit log'],
  ['people/squad', ADMIN, /Dan Mercer/, '?id=:squad'],
  ['phrases', STAFF, 'Used both feet to pass'],
  ['players/:child', EVERYONE, /Maya/],
  ['posts/edit', STAFF, 'Training moves to the 3G pitch', '?id=:post'],
  ['round', COACH, /Skip|Next/, '?squadId=:squad'],
  ['sessions/:session', ADMIN, 'Goalkeeping clinic'],
  ['sessions/edit', ADMIN, 'Goalkeeping clinic', '?id=:session'],
  ['settings/index', EVERYONE, /@demo\.example/],
  ['settings/password', EVERYONE, /@demo\.example/],
  ['settings/reminders', EVERYONE, 'Background updates'],
  ['settings/rules', EVERYONE, /welfare@demo\.example/],
  ['settings/security', EVERYONE, /This device/],
  ['+not-found', EVERYONE, 'There is nothing here'],
];
const ON_THE_WAY_IN = ['sign-in', 'setup', 'welcome'];

const users = {};
let ids;

beforeAll(async () => {
  const demo = await onServer('demo');
  for (const role of EVERYONE) users[role] = await onServer('signIn', demo.adults[role]);
  const find = async (path, like) =>
    (await actAs(users.parent, 'get', path)).items.find((item) =>
      Object.entries(like).every(([key, value]) => item[key] === value),
    ).id;
  ids = {
    adult: demo.adults.parent,
    child: demo.children.maya,
    squad: demo.squads.u10,
    conversation: await find('/conversations', { childId: demo.children.maya }),
    event: await find('/events?limit=200', { title: 'U10 at Thornbury Colts' }),
    note: await find('/feedback?limit=200', { title: 'Winning it back against Oakfield' }),
    post: await find('/posts', { title: 'Training moves to the 3G pitch' }),
    session: await find('/sessions', { title: 'Goalkeeping clinic' }),
  };
});

const addressOf = (route) =>
  `/${route.replace('(tabs)/', '').replace(/\/?index$/, '')}`.replace(/:(\w+)/, (_all, name) => ids[name]);

async function expectShown(content) {
  await waitFor(() => {
    const words = screen.queryAllByText(/./).map(({ props }) => [props.children].flat().join(''));
    const typed = screen.queryAllByDisplayValue(/./).map(({ props }) => props.value);
    expect([...words, ...typed].join(' | ')).toMatch(content);
    expect(screen.queryAllByTestId(/^(loading|retry)$/)).toHaveLength(0);
  });
}

test('every route file has a case', () => {
  const routes = readdirSync(join(__dirname, '../../app'), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/^\(club\)\/|\.tsx?$/g, ''));
  const covered = [...CASES.map(([route]) => route.replace(/:\w+/, '[id]')), ...ON_THE_WAY_IN];
  expect(new Set(covered)).toEqual(new Set(routes));
});

describe.each(CASES)('%s', (...[route, roles, content, query = '']) => {
  test.each(roles)('shows its content to the %s', async (role) => {
    await openApp(users[role], addressOf(route + query));
    await expectShown(content);
    if (route !== '+not-found') expect(screen.queryByTestId('go-home')).toBeNull();
  });
});

test('sign-in names the club', async () => {
  launch('/sign-in');
  await expectShown('Riverside Football Academy');
});

test('setup says that this club needs none', async () => {
  launch('/setup');
  await screen.findByTestId('go-to-sign-in');
});

test.each(EVERYONE)('welcome greets the %s', async (role) => {
  await signIn(users[role]);
  launch('/');
  await expectShown(`Welcome, ${users[role].displayName}`);
});
