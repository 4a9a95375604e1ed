import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { launch, onServer, openApp, press } from './support';

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const leaveApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
beforeEach(() => leaveApp.mockClear());

/** An open dialog hears Back in place of the app. */
function pressBack() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  return act(async () => (dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

/** The native stack lets a swipe through unless it has been told not to. */
function swipeBack() {
  const top = screen.UNSAFE_root.findAll(({ props }) => props.onNativeDismissCancelled && props.preventNativeDismiss);
  return act(async () => top.at(-1).props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
}

test('going back from unsaved text asks first, and a link has the feed behind it', async () => {
  const goBack = Platform.OS === 'android' ? pressBack : swipeBack;
  await openApp((await onServer('cast')).coach, '/posts/edit');
  const title = await screen.findByTestId('field-title');
  await act(async () => fireEvent.changeText(title, 'Kit day'));
  await goBack();
  await screen.findByTestId('confirm-no');
  await (Platform.OS === 'android' ? pressBack() : press('confirm-no'));
  expect(screen.queryByTestId('confirm-no')).toBeNull();
  expect(screen.getByTestId('field-title')).toHaveDisplayValue('Kit day');

  await goBack();
  await press('confirm-yes');
  await screen.findByTestId('open-settings');
  expect(screen.queryByTestId('field-title')).toBeNull();
  expect(leaveApp).not.toHaveBeenCalled();
});

onAndroid('Back returns from the code to the email, and only then leaves the app', async () => {
  const { parent } = await onServer('cast');
  launch('/sign-in');
  const email = await screen.findByTestId('field-email');
  await act(async () => fireEvent.changeText(email, parent.email));
  await press('send-code');
  await screen.findByTestId('field-code');
  await pressBack();
  expect(screen.getByTestId('field-email')).toHaveDisplayValue(parent.email);
  expect(leaveApp).not.toHaveBeenCalled();
  await pressBack();
  expect(leaveApp).toHaveBeenCalled();
});
