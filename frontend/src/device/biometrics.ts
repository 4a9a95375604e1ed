import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometrics = {
  isSetUp: (): Promise<boolean> => isEnrolledAsync(),
  /** The system falls back on the phone's passcode. */
  confirm: async (promptMessage: string): Promise<boolean> => (await authenticateAsync({ promptMessage })).success,
};
