/* global jest */
// Keeps the rules that expo-notifications' own Swift and Kotlin keep.
const isAndroid = () => require('react-native').Platform.OS === 'android';

const pending = new Map();
const shown = new Map();
const channels = new Map();
const categories = new Map();
const keychain = new Map();
const networkListeners = new Set();
const responseListeners = new Set();
let handler = null;
const IOS_LIMIT = 64;
const IMPORTANCE = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };

const asNew = () => ({
  /** `granted`, `unasked`, `denied`, or `switchedOff` in the system's settings. */
  permission: 'granted',
  answerToPrompt: 'granted',
  allowsSound: true,
  batteryLimited: true,
  exactAlarms: false,
  /** What the user does on a page of Android's settings before coming back. */
  onSettingsPage() {},
  isConnected: true,
  lastResponse: null,
  isFull: false,
  /** Every request to schedule, and the id of every cancellation. */
  calls: [],
});

const phone = {
  ...asNew(),
  pending,
  shown,
  channels,
  importance: IMPORTANCE,
  reset() {
    Object.assign(phone, asNew());
    channels.clear();
    shown.clear();
    pending.delete('test-reminder');
  },
  setAirplaneMode(on) {
    phone.isConnected = !on;
    for (const listener of networkListeners) listener({ isConnected: !on });
  },
  /** Brings a pending notification's time forward to now. */
  ring(id) {
    const notification = { date: Date.now(), request: pending.get(id) };
    pending.delete(id);
    shown.set(id, notification);
    return notification;
  },
  /** How the app tells the system to present a notification that comes while it is on screen. */
  presentationOf: (notification) => handler.handleNotification(notification),
  buttonsOn: ({ request }) => categories.get(request.content.categoryIdentifier) ?? [],
  tap(notification, buttonTitle = undefined) {
    const button = phone.buttonsOn(notification).find((one) => one.buttonTitle === buttonTitle);
    if (buttonTitle && !button.options.opensAppToForeground && responseListeners.size === 0) return;
    if (!button || !isAndroid()) shown.delete(notification.request.identifier);
    const actionIdentifier = button?.identifier ?? 'expo.modules.notifications.actions.DEFAULT';
    phone.lastResponse = { notification, actionIdentifier };
    for (const listener of responseListeners) listener({ notification, actionIdentifier });
  },
};
exports.phone = phone;

function readPermission() {
  const { permission, allowsSound } = phone;
  if (permission === 'granted') {
    return { status: 'granted', granted: true, canAskAgain: true, ...(!isAndroid() && { ios: { allowsSound } }) };
  }
  if (!isAndroid()) {
    const canAskAgain = permission === 'unasked';
    return { status: canAskAgain ? 'undetermined' : 'denied', granted: false, canAskAgain };
  }
  return { status: 'denied', granted: permission === 'switchedOff', canAskAgain: permission !== 'denied' };
}

exports.netInfo = {
  configure() {},
  refresh: async () => phone.setAirplaneMode(!phone.isConnected),
  addEventListener: (listener) => void networkListeners.add(listener),
};

exports.secureStore = {
  getItem: (key) => keychain.get(key) ?? null,
  setItem: (key, value) => void keychain.set(key, value),
};

exports.battery = { isBatteryOptimizationEnabledAsync: async () => isAndroid() && phone.batteryLimited };

exports.intentLauncher = {
  ActivityAction: new Proxy({}, { get: (_actions, name) => `android.settings.${name}` }),
  ResultCode: { Success: -1, Canceled: 0 },
  startActivityAsync: jest.fn(async (action, params) => {
    if (!isAndroid()) throw new Error('IntentLauncher is not available');
    phone.onSettingsPage();
    const isGranted = action.endsWith('SCHEDULE_EXACT_ALARM') && params?.data && phone.exactAlarms;
    return { resultCode: isGranted ? -1 : 0 };
  }),
};

exports.notifications = {
  AndroidImportance: IMPORTANCE,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => readPermission(),
  async requestPermissionsAsync() {
    if (phone.permission === 'unasked' && (!isAndroid() || channels.size > 0)) phone.permission = phone.answerToPrompt;
    return readPermission();
  },
  // Once a channel exists, only the user can change it.
  setNotificationChannelAsync: async (id, channel) =>
    channels.set(id, { sound: 'default', ...channel, ...channels.get(id) }).get(id),
  getNotificationChannelAsync: async (id) => channels.get(id) ?? null,
  setNotificationCategoryAsync: async (id, buttons) => void categories.set(id, buttons),
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (phone.isFull) throw new Error('Maximum limit of concurrent alarms reached');
    phone.calls.push({ content, trigger });
    const request = { identifier, trigger, content: { ...content, body: content.body || null } };
    // A trigger with no type fires at once, a past date is refused, and an id replaces its namesake.
    if (trigger?.type !== 'date') shown.set(identifier, { date: Date.now(), request });
    else if (trigger.date <= new Date()) throw new Error('The date is in the past');
    else if (isAndroid() || pending.size < IOS_LIMIT) {
      pending.set(identifier, { ...request, isExact: !isAndroid() || phone.exactAlarms || !phone.batteryLimited });
    }
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id) => void (pending.delete(id), phone.calls.push(id)),
  getAllScheduledNotificationsAsync: async () => [...pending.values()],
  getPresentedNotificationsAsync: async () => [...shown.values()],
  dismissNotificationAsync: async (id) => void shown.delete(id),
  dismissAllNotificationsAsync: async () => shown.clear(),
  setNotificationHandler: (given) => void (handler = given),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};
