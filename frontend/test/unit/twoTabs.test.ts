import { afterEach, beforeEach, expect, test, vi } from 'vitest';

vi.mock('@/device/storage', () => import('../../src/device/storage.web'));
vi.mock('@/session/store', () => ({ onWipe: () => undefined }));

function webStorage() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

/** Each tab loads the app's modules for itself. */
function inNewTab(load) {
  vi.resetModules();
  return load();
}

beforeEach(() => void vi.stubGlobal('localStorage', webStorage()).stubGlobal('sessionStorage', webStorage()));
afterEach(() => void vi.unstubAllGlobals());

test('a tab that keeps nothing stays with its own data when another tab ticks "Keep me signed in"', async () => {
  const { storage, setKept } = await import('../../src/device/storage.web');
  storage.setItem('me', 'first coach');
  storage.setItem('feedback-drafts', 'mine');

  setKept(true);
  localStorage.setItem('feedback-drafts', 'the second coach’s');
  expect(storage.getItem('feedback-drafts')).toBe('mine');
  storage.setItem('unsent-messages', 'private');
  expect(localStorage.getItem('unsent-messages')).toBeNull();
});

test('sending from one tab leaves the other tab’s unsent message stored', async () => {
  localStorage.setItem('keep-signed-in', 'yes');
  const load = () => import('../../src/messages/unsent');
  const first = await inNewTab(load);
  const second = await inNewTab(load);
  first.keepUnsent({ conversationId: 'c', clientId: 'one', text: 'She is unwell' });
  second.keepUnsent({ conversationId: 'c', clientId: 'two', text: 'Thanks' });
  second.forgetUnsent([{ clientId: 'two' }]);
  expect((await inNewTab(load)).useUnsent.getState().all).toMatchObject([{ text: 'She is unwell', state: 'failed' }]);
});
