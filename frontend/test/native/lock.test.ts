import { screen } from 'expo-router/testing-library';
import { become, onServer, openApp, press } from './support';

const BEGUN = { type: 'reflection', title: '', strengths: [], focusAreas: [] };

test('with the lock on, coming back shows nothing until the owner is confirmed', async () => {
  const { coach, maya } = await onServer('cast');
  await openApp(coach, '/settings');
  await press('app-lock');
  await become('background');
  require('expo-local-authentication').authenticateAsync.mockResolvedValueOnce({ success: false });
  await become('active');
  await press('unlock');
  expect(screen.queryByTestId('unlock')).toBeNull();

  require('@/feedback/keptDrafts').keepDraft(maya.id, { ...BEGUN, body: 'Good pressing' });
  await press('sign-out');
  await screen.findByText(/You have 1 unsaved feedback draft\./);
  await press('confirm-no');

  await become('background');
  await press('locked-sign-out');
  await screen.findByText(/You have 1 unsaved feedback draft\./);
  await press('locked-sign-out-yes');
  await screen.findByTestId('send-code');
  expect(require('@/feedback/keptDrafts').countKeptDrafts()).toBe(0);
});
