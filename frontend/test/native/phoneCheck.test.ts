import { screen, waitFor } from 'expo-router/testing-library';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { clubWithTraining, launch, onServer, openApp, phone, press, signIn } from './support';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'academy', android: { package: 'org.example.academy' } } },
}));

const isAndroid = Platform.OS === 'android';
const says = (testID, words) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(words));

beforeAll(() => Object.defineProperty(Platform, 'Version', { get: () => (isAndroid ? 35 : '18.0') }));

async function openReminders() {
  const club = await clubWithTraining();
  await openApp(club.parent, '/settings/reminders');
  return club;
}

test('without permission the phone will not ring, email covers it, and one tap puts it right', async () => {
  Object.assign(phone, { permission: 'unasked', batteryLimited: false });
  const { parent } = await openReminders();
  await says('ring-verdict', /will not ring.*come by email/);
  await says('missing-reminder', /Maya · Saturday training.*By email/);
  expect(screen.queryByTestId('test-reminder')).toBeNull();

  await press('fix-permission');
  await says('ring-verdict', /set to ring/);
  await says('held-reminder', /Shin pads/);
  await says('check-background', /None yet/);
  await waitFor(async () => expect(await onServer('heldBy', parent.id)).toHaveLength(1));
  expect(screen.queryByTestId('check-battery') !== null).toBe(isAndroid);
});

test('a refusal leads to the system’s settings, and Event detail says that email will come', async () => {
  phone.permission = 'switchedOff';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openReminders();
  await press('fix-permission');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  await press('missing-reminder');
  await says('reminder-line', /Reminder .*, by email/);
});

test('the test reminder is scheduled like a real one, and a sync leaves it alone', async () => {
  await openReminders();
  await screen.findByTestId('held-reminder');
  await press('test-reminder');
  await says('toast', /ring in 10 seconds/);
  await press('reminders-enabled');
  await screen.findByText('Reminders are switched off');
  await waitFor(() =>
    expect([...phone.pending.values()]).toMatchObject([
      { content: { title: 'Test reminder' }, trigger: { type: 'date', channelId: 'reminders' } },
    ]),
  );
});

test('a phone with the sound off is not said to ring', async () => {
  phone.allowsSound = false;
  phone.channels.set('reminders', { importance: phone.importance.LOW });
  await openReminders();
  await says('ring-verdict', /no sound/);
});

test('a phone that refuses a reminder is not said to ring', async () => {
  phone.isFull = true;
  await openReminders();
  await says('ring-verdict', /Some reminders are not set/);
});

test('first-run asks for permission, and on Android leads through exact alarms', async () => {
  phone.permission = 'unasked';
  const { parent, reminderId } = await clubWithTraining();
  await signIn(parent);
  launch();
  await press('allow-notifications');
  await waitFor(() => expect(phone.pending.get(reminderId)?.isExact).toBe(!isAndroid));
  phone.onSettingsPage = () => (phone.exactAlarms = true);
  if (isAndroid) await press('allow-exact-alarms');
  await screen.findByText('No posts yet.');
  await waitFor(() => expect(phone.pending.get(reminderId).isExact).toBe(true));
});

test('a refusal in first-run leads home, to the banner', async () => {
  Object.assign(phone, { permission: 'unasked', answerToPrompt: 'denied' });
  await signIn((await onServer('cast')).parent);
  launch();
  await press('allow-notifications');
  await says('reminders-off-banner', /Reminders are off — enable in Settings/);
  expect(screen).toHavePathname('/');
});

if (isAndroid) {
  test('a blocked channel counts as no permission, and one tap opens it', async () => {
    phone.channels.set('reminders', { importance: phone.importance.NONE });
    const { parent } = await openReminders();
    await says('ring-verdict', /will not ring/);
    await screen.findByTestId('missing-reminder');
    expect(await onServer('heldBy', parent.id)).toEqual([]);

    phone.onSettingsPage = () => phone.channels.set('reminders', { importance: phone.importance.HIGH });
    await press('fix-sound');
    await screen.findByTestId('held-reminder');
    expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.CHANNEL_NOTIFICATION_SETTINGS', {
      extra: {
        'android.provider.extra.APP_PACKAGE': 'org.example.academy',
        'android.provider.extra.CHANNEL_ID': 'reminders',
      },
    });
  });

  test('exact alarms are claimed only once Android has said so, and battery limits are read', async () => {
    await openReminders();
    await says('ring-verdict', /may ring late/);
    await press('fix-exact-alarms');
    expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:org.example.academy',
    });
    await says('check-exact-alarms', /Not confirmed/);

    phone.onSettingsPage = () => (phone.exactAlarms = true);
    await press('fix-exact-alarms');
    await says('check-exact-alarms', /Allowed when checked on/);
    await says('ring-verdict', /may ring late/);

    phone.onSettingsPage = () => (phone.batteryLimited = false);
    await press('fix-battery');
    await says('ring-verdict', /set to ring/);
  });
}
