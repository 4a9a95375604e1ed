import type { biometrics as onPhone } from './biometrics';

export const biometrics: typeof onPhone = { isSetUp: async () => false, confirm: async () => false };
