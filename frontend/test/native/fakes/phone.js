const pending = new Map();
const keychain = new Map();
const networkListeners = new Set();
const permission = { granted: true, status: 'granted' };
const subscription = () => ({ remove() {} });

exports.phone = {
  pending,
  setAirplaneMode(on) {
    for (const listener of networkListeners) listener({ isConnected: !on });
  },
};

exports.netInfo = {
  configure() {},
  addEventListener: (listener) => void networkListeners.add(listener),
};

exports.secureStore = {
  getItem: (key) => keychain.get(key) ?? null,
  setItem: (key, value) => void keychain.set(key, value),
};

exports.notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => permission,
  requestPermissionsAsync: async () => permission,
  setNotificationChannelAsync: async () => null,
  async scheduleNotificationAsync(request) {
    // As on a phone: a trigger with no type fires at once, a past date is refused, and an id replaces its namesake.
    if (request.trigger?.type !== 'date') return request.identifier;
    if (request.trigger.date <= new Date()) throw new Error('The date is in the past');
    pending.set(request.identifier, request);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (id) => void pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => pending.clear(),
  getAllScheduledNotificationsAsync: async () => [...pending.values()],
  getPresentedNotificationsAsync: async () => [],
  dismissNotificationAsync: async () => undefined,
  dismissAllNotificationsAsync: async () => undefined,
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: subscription,
  addNotificationReceivedListener: subscription,
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
};
