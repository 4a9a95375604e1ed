import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { files } from './fakes/files';
import { actAs, become, clubWithTraining, onServer, openApp, phone, press } from './support';

const isIos = Platform.OS === 'ios';
const NEXT_JULY = `${new Date().getUTCFullYear() + 1}-07-10`;

/** Answers the dialog on show, which keeps whatever part of its value it does not ask for. */
async function answerAndroid(mode, answer) {
  const dialog = DateTimePickerAndroid.open.mock.lastCall[0];
  expect(dialog).toMatchObject({ mode, timeZoneName: 'UTC' });
  const [day, clock] = dialog.value.toISOString().split('T');
  const picked = answer && new Date(mode === 'date' ? `${answer}T${clock}` : `${day}T${answer}Z`);
  await act(async () => dialog.onChange({ type: answer ? 'set' : 'dismissed' }, picked ?? dialog.value));
}

async function pickTime(testID, day, clock) {
  if (isIos) {
    const picker = await screen.findByTestId(testID);
    return act(async () => fireEvent(picker, 'change', { type: 'set' }, new Date(`${day}T${clock}Z`)));
  }
  await press(testID);
  await answerAndroid('date', day);
  await answerAndroid('time', clock);
}

test('a picked time is the club’s, and backing out halfway changes nothing', async () => {
  const { coach, event } = await clubWithTraining();
  await openApp(coach, `/events/edit?id=${event.id}`);
  await pickTime('field-start-at', NEXT_JULY, '18:00');
  await pickTime('field-end-at', NEXT_JULY, '19:30');
  if (!isIos) await pickTime('field-start-at', '2040-01-01', null);
  await press('save');
  const summerTime = { startAt: `${NEXT_JULY}T17:00:00.000Z`, endAt: `${NEXT_JULY}T18:30:00.000Z` };
  await waitFor(async () => expect(await actAs(coach, 'get', `/events/${event.id}`)).toMatchObject(summerTime));
});

test('the venue opens in the phone’s map app', async () => {
  const { parent, event } = await clubWithTraining({ venueAddress: 'Fox & Hounds Lane' });
  await openApp(parent, `/events/${event.id}`);
  await press('open-in-maps');
  const search = isIos ? 'https://maps.apple.com/' : 'geo:0,0';
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${search}?q=Fox%20%26%20Hounds%20Lane`);
});

test('an app that was put away with no signal finds it again, though the system says nothing', async () => {
  const { parent } = await clubWithTraining();
  await openApp(parent, '/schedule');
  await screen.findByText('Saturday training');
  await act(async () => phone.setAirplaneMode(true));
  await screen.findByTestId('last-updated');
  await become('background');
  phone.isConnected = true;
  await become('active');
  await waitFor(() => expect(screen.queryByTestId('last-updated')).toBeNull());
});

test('shared and picked files go at launch and at sign-out', async () => {
  const LEFT_OVER = ['Shared/family.json', 'DocumentPicker/roster.csv', 'ImagePicker/1.heic', 'ImageManipulator/1.jpg'];
  for (const path of LEFT_OVER) files.set(`file:///cache/${path}`, 'private');
  await openApp((await onServer('cast')).parent);
  await screen.findByTestId('open-settings');
  expect(files.size).toBe(0);

  await require('@/device/saveFile').saveFile('codes.txt', 'text/plain', 'abc');
  expect(files.get(shareAsync.mock.lastCall[0])).toBe('abc');
  await act(() => require('@/api/tokens').signOut());
  expect(files.size).toBe(0);
});

test('sharing ends when the sheet never answers, and fails when it cannot open', async () => {
  const share = () => require('@/device/saveFile').saveFile('codes.txt', 'text/plain', 'abc');
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  await expect(share()).resolves.toBeUndefined();
  shareAsync.mockRejectedValueOnce(new Error('No sheet'));
  await expect(share()).rejects.toThrow('No sheet');
});
