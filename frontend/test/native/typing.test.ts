import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { actAs, onServer, openApp, press } from './support';

const drafts = () => require('@/feedback/keptDrafts');
const type = (testID, words) => act(async () => fireEvent.changeText(screen.getByTestId(testID), words));
const shownBody = () => screen.getByTestId('field-body').props.value;

async function startRound() {
  const cast = await onServer('cast');
  await openApp(cast.coach, '/player');
  await press('start-round-squad');
  await screen.findByTestId('strength-phrases');
  return cast;
}

test('a draft that saves itself between two words keeps the space, or the new line', async () => {
  await startRound();
  for (const words of ['You looked up. ', 'You looked up. Well done.\n\n']) {
    await type('field-body', words);
    await waitFor(() => expect(drafts().countKeptDrafts()).toBe(0));
    await screen.findByText('Draft saved');
    expect(shownBody()).toBe(words);
  }
});

test('the words never leave the screen as the saved draft takes the place of the device’s copy', async () => {
  const { notifyManager, defaultScheduler } = require('@tanstack/react-query');
  await startRound();
  await type('field-body', 'You looked up.');
  // A busy phone: screens hear of the cache's changes only when `late` is run.
  const late = [];
  notifyManager.setScheduler((tell) => late.push(tell));
  try {
    void require('@/feedback/draftSync').saveDrafts();
    await waitFor(() => expect(late).not.toHaveLength(0));
    await act(async () => undefined);
    expect(shownBody()).toBe('You looked up.');
  } finally {
    notifyManager.setScheduler(defaultScheduler);
    await act(async () => late.forEach((tell) => tell()));
  }
  await waitFor(() => expect(drafts().countKeptDrafts()).toBe(0));
  expect(shownBody()).toBe('You looked up.');
});

test('a draft discarded while its first save is on the way does not come back', async () => {
  const { coach } = await startRound();
  const { saveDrafts, discardDraft } = require('@/feedback/draftSync');
  await type('field-body', 'You looked up.');
  const [key] = Object.keys(drafts().readKeptDrafts());
  await act(() => Promise.all([saveDrafts(), discardDraft(key, undefined)]));
  expect((await actAs(coach, 'get', '/feedback')).items).toEqual([]);
});
