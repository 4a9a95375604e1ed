import { join } from 'node:path';
import { screen, waitFor } from 'expo-router/testing-library';
import { addressOf, CASES, COVERED_FILES, EVERYONE, findDemoIds, routeFiles } from '../../../e2e/sweep/routeCases';
import { actAs, launch, onServer, openApp, signIn } from './support';

const users = {};
let ids;

beforeAll(async () => {
  const demo = await onServer('demo');
  for (const role of EVERYONE) users[role] = await onServer('signIn', demo.adults[role]);
  ids = await findDemoIds(demo, (path) => actAs(users.parent, 'get', path));
});

async function expectShown(content) {
  await waitFor(() => {
    const words = screen.queryAllByText(/./).map(({ props }) => [props.children].flat().join(''));
    const typed = screen.queryAllByDisplayValue(/./).map(({ props }) => props.value);
    expect([...words, ...typed].join(' | ')).toMatch(content);
    expect(screen.queryAllByTestId(/^(loading|retry)$/)).toHaveLength(0);
  });
}

test('every route file has a case', () => {
  expect(COVERED_FILES).toEqual(routeFiles(join(__dirname, '../../app')));
});

describe.each(CASES)('%s', (...[route, roles, content, query = '']) => {
  test.each(roles)('shows its content to the %s', async (role) => {
    await openApp(users[role], addressOf(route + query, ids));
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
