import type { PermissionState, RingReadings } from '../device/notificationTypes';

export interface PhoneFacts extends RingReadings {
  permission: PermissionState;
  asksForExactAlarms: boolean;
  exactAlarmsAllowedAt: number | null;
  lastBackgroundRun: number | null;
}

export type CheckName = 'permission' | 'sound' | 'exact-alarms' | 'battery';

export type Finding =
  | 'permissionGranted'
  | 'permissionMissing'
  | 'soundOn'
  | 'soundOff'
  | 'channelBlocked'
  | 'exactByBattery'
  | 'exactSeenAllowed'
  | 'exactUnknown'
  | 'batteryFree'
  | 'batteryLimited';

/** Worst first. */
const FAULTS = ['wontRing', 'silent', 'mayBeLate'] as const;
export type Verdict = (typeof FAULTS)[number] | 'ready';

export interface Check {
  name: CheckName;
  finding: Finding;
  verdict: Verdict;
}

function checkSound({ sound }: PhoneFacts): Check {
  if (sound === 'blocked') return { name: 'sound', finding: 'channelBlocked', verdict: 'wontRing' };
  if (sound === 'silent') return { name: 'sound', finding: 'soundOff', verdict: 'silent' };
  return { name: 'sound', finding: 'soundOn', verdict: 'ready' };
}

function checkExactAlarms({ batteryLimited, exactAlarmsAllowedAt }: PhoneFacts): Check {
  // Android grants exact alarms to any app that it exempts from battery limits.
  if (batteryLimited === false) return { name: 'exact-alarms', finding: 'exactByBattery', verdict: 'ready' };
  if (exactAlarmsAllowedAt) return { name: 'exact-alarms', finding: 'exactSeenAllowed', verdict: 'ready' };
  return { name: 'exact-alarms', finding: 'exactUnknown', verdict: 'mayBeLate' };
}

function checkBattery({ batteryLimited }: PhoneFacts): Check {
  if (batteryLimited) return { name: 'battery', finding: 'batteryLimited', verdict: 'mayBeLate' };
  return { name: 'battery', finding: 'batteryFree', verdict: 'ready' };
}

/** Only what this platform lets the app know. Without permission the rest would be beside the point. */
export function checkPhone(facts: PhoneFacts): Check[] {
  if (facts.permission !== 'granted')
    return [{ name: 'permission', finding: 'permissionMissing', verdict: 'wontRing' }];
  return [
    { name: 'permission', finding: 'permissionGranted', verdict: 'ready' },
    ...(facts.sound === null ? [] : [checkSound(facts)]),
    ...(facts.asksForExactAlarms ? [checkExactAlarms(facts)] : []),
    ...(facts.batteryLimited === null ? [] : [checkBattery(facts)]),
  ];
}

export function verdictOf(checks: Check[]): Verdict {
  return FAULTS.find((fault) => checks.some((check) => check.verdict === fault)) ?? 'ready';
}
