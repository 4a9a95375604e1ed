import { fork } from 'node:child_process';
import { join } from 'node:path';
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { phone } from './fakes/phone';

export { phone };

configure({ asyncUtilTimeout: 20_000 });

const server = fork(join(__dirname, 'server.mts'), { execArgv: ['--import', 'tsx'] });
const waiting = new Map();
const ready = new Promise((resolve) => waiting.set('ready', resolve));
server.on('message', ({ id, result }) => waiting.get(id)(result));
// Without this, every test would wait out its timeout for a server that has crashed.
const died = new Promise((resolve) => server.on('exit', resolve)).then(() => 'died');

export async function onServer(action, ...args) {
  const result = await Promise.race([ask(action, args), died]);
  if (result === 'died') throw new Error('The test server has stopped');
  return result;
}

async function ask(action, args) {
  await ready;
  return new Promise((resolve) => {
    const id = waiting.size;
    waiting.set(id, resolve);
    server.send({ id, action, args });
  });
}

/** Acts as someone on another device. */
export async function actAs(user, method, path, body = null) {
  const answer = await onServer('call', user.accessToken, method, path, body);
  expect(answer.status).toBeLessThan(300);
  return answer.body;
}

export async function press(testID) {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
}

export async function signIn(user) {
  const me = await actAs(user, 'get', '/users/me');
  require('@/session/store').beginSession({ user: me, accessToken: user.accessToken, refreshToken: user.refreshToken });
}

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** A club whose U10s train in two days. */
export async function clubWithTraining(extra = {}) {
  const cast = await onServer('cast');
  const event = await actAs(cast.coach, 'post', '/events', {
    kind: 'training',
    title: 'Saturday training',
    squadIds: [cast.u10.id],
    startAt: inHours(48),
    endAt: inHours(49),
    venueName: 'Riverside Park',
    venueAddress: '1 Mill Lane',
    notes: 'Shin pads',
    ...extra,
  });
  const reminderId = `reminder:${event.id}:${cast.maya.id}`;
  return { ...cast, event, reminderId, reminderAt: Date.parse(event.startAt) - 2 * 3_600_000 };
}

/** Opens the app at `path`, signed in and past first-run. */
export async function openApp(user, path = '/') {
  await signIn(user);
  require('@/session/firstRun').finishFirstRun();
  launch(path);
}

export function launch(path = '/') {
  renderRouter(join(__dirname, '../../app'), { initialUrl: path });
}

/** Tells the app that it has been put away (`background`) or brought back (`active`). */
export const become = (state) =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === 'change') listener(state);
  });

beforeAll(async () => {
  // A real server answers when it likes, so no test can promise React that every update falls inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  process.env.EXPO_PUBLIC_API_URL = await onServer('url');
  AppState.currentState = 'active';
});

afterEach(async () => {
  await act(async () => {
    phone.setAirplaneMode(false);
    require('@/session/store').endSession();
  });
  phone.reset();
});

afterAll(() => void server.kill());
