import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { onServer, openApp, phone, press } from './support';

const SCREEN = 800;
const SYSTEM_BARS = 72;
const KEYBOARD = 300;
const isIos = Platform.OS === 'ios';

const tell = (event, screenY) => act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
const openKeyboard = () => tell(isIos ? 'keyboardWillShow' : 'keyboardDidShow', SCREEN - KEYBOARD);
// ReactRootView.java reports the height between the system bars as the top of a closed keyboard.
const closeKeyboard = () => (isIos ? tell('keyboardWillHide', SCREEN) : tell('keyboardDidHide', SCREEN - SYSTEM_BARS));
const layOut = (view, height) =>
  act(async () => view.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height } } }));
const styleOf = (view) => StyleSheet.flatten(view.props.style);

afterEach(closeKeyboard);

async function openEditor() {
  await openApp((await onServer('cast')).coach, '/events/edit');
  await screen.findByTestId('field-notes');
  return screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
}

test('a page makes room for the keyboard, and takes all of it back', async () => {
  const [page] = (await openEditor()).children;
  await layOut(page, SCREEN);
  await openKeyboard();
  expect(styleOf(page).paddingBottom).toBe(KEYBOARD);
  await closeKeyboard();
  expect(styleOf(page).paddingBottom).toBe(0);
});

(isIos ? test : test.skip)('a field that the keyboard would hide is scrolled into view', async () => {
  const scroller = within(await openEditor()).UNSAFE_getByType(ScrollView);
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  const focusAt = (top) => focused.mockReturnValueOnce({ measureLayout: (_content, done) => done(0, top, 300, 132) });
  focusAt(100);
  await layOut(scroller, 400);
  expect(scroller.instance.scrollTo).not.toHaveBeenCalled();
  focusAt(600);
  await layOut(scroller, 400);
  expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 364 });
});

test('a save that fails in a dialog says so inside it, clear of the keyboard', async () => {
  const { admin, parent } = await onServer('cast');
  await openApp(admin, `/people/adult?id=${parent.id}`);
  await press('rename');
  fireEvent.changeText(await screen.findByTestId('field-display-name'), 'Amara Obi');
  await openKeyboard();
  await act(async () => phone.setAirplaneMode(true));
  await press('rename-save');
  await waitFor(() => expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('toast')).toBeTruthy());
  expect(screen.getAllByTestId('toast', { includeHiddenElements: true })).toHaveLength(1);
  expect(styleOf(screen.getByTestId('toast').parent.parent)).toHaveProperty('top');
});
