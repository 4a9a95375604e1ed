import type { Role } from '@academy/contract/people';
import type { ComponentType } from 'react';
import { useMe } from '@/session/useMe';
import { MissingScreen } from './MissingScreen';

/** Hides a route from other roles. The server refuses them anyway. */
export function onlyFor(roles: Role[], Screen: ComponentType): ComponentType {
  return function GuardedScreen() {
    return roles.includes(useMe().role) ? <Screen /> : <MissingScreen />;
  };
}
