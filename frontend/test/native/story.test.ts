import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { files } from './fakes/files';
import { actAs, onServer, openApp, press } from './support';

test('a guardian hands the season report to the share sheet, then reads the new note', async () => {
  const { coach, parent, maya } = await onServer('cast');
  const content = { type: 'reflection', title: 'Brave', body: 'You kept going.', focusAreas: ['Calling for the ball'] };
  const note = await actAs(coach, 'post', '/feedback', { childId: maya.id, visibility: 'shared', ...content });
  await openApp(parent, '/player');

  await press('season-report');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri, mimeType]).toEqual([expect.stringMatching(/Maya-season-\d{4}-\d\d\.pdf$/), 'application/pdf']);
  expect(Buffer.from(files.get(uri)).toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\n$/);

  await press('new-note');
  await screen.findByText('Try this next');
  await waitFor(async () => expect((await actAs(parent, 'get', `/feedback/${note.id}/story`)).unread).toBe(false));
});
