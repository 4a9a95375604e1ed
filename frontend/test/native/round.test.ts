import { act, fireEvent, screen } from 'expo-router/testing-library';
import { actAs, onServer, openApp, phone, press } from './support';

test('a round written in airplane mode is kept on the phone, and shared when the signal returns', async () => {
  const { coach, parent, squadParent } = await onServer('cast');
  await openApp(coach, '/player');
  await press('start-round-squad');
  await screen.findByTestId('strength-phrases');
  await act(async () => phone.setAirplaneMode(true));
  for (const words of ['You looked up.', 'You kept going.']) {
    await press('phrase-foundation-tech-s2');
    await press('phrase-foundation-soci-f1');
    await act(async () => fireEvent.changeText(screen.getByTestId('field-body'), words));
    await screen.findByText('On this device until you have signal');
    await press('round-next');
  }
  await screen.findByText('2 of 2 done');
  expect(require('@/feedback/keptDrafts').countKeptDrafts()).toBe(2);

  await act(async () => phone.setAirplaneMode(false));
  await screen.findByRole('button', { name: 'Share 2 notes', disabled: false });
  await press('share-round');
  await screen.findByText('2 families have their notes');
  const notesOf = async (user) => (await actAs(user, 'get', '/feedback')).items;
  expect(await notesOf(parent)).toMatchObject([{ body: 'You looked up.', focusAreas: ['Calling for the ball'] }]);
  expect(await notesOf(squadParent)).toMatchObject([{ body: 'You kept going.' }]);
});
