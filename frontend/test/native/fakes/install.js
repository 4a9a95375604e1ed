/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-battery', () => require('./phone').battery);
jest.mock('expo-intent-launcher', () => require('./phone').intentLauncher);
