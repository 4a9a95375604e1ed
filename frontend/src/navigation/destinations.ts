import type { Role } from '@academy/contract/people';
import type { Glyph } from '@/components/Icon';

interface Destination {
  name:
    'feed' | 'schedule' | 'bookings' | 'player' | 'messages' | 'moderation' | 'people' | 'notifications' | 'settings';
  path: string;
  icon: Glyph;
  /** Its route's name among the tabs. */
  tab?: string;
  /** The other top folders of routes that belong to it. */
  holds?: string[];
  adminOnly?: boolean;
}

/** The one list behind the tabs, the side rail and the admin links in Settings. */
export const DESTINATIONS: Destination[] = [
  { name: 'feed', path: '/', icon: 'home', tab: 'index', holds: ['posts'] },
  { name: 'schedule', path: '/schedule', icon: 'calendar', tab: 'schedule', holds: ['events'] },
  { name: 'bookings', path: '/bookings', icon: 'bookmark', tab: 'bookings', holds: ['sessions'] },
  {
    name: 'player',
    path: '/player',
    icon: 'user',
    tab: 'player',
    holds: ['players', 'feedback', 'round', 'coverage', 'phrases'],
  },
  { name: 'messages', path: '/messages', icon: 'message-circle', tab: 'messages', holds: ['conversations'] },
  { name: 'moderation', path: '/moderation', icon: 'shield', adminOnly: true },
  { name: 'people', path: '/people', icon: 'users', adminOnly: true },
  { name: 'notifications', path: '/notifications', icon: 'bell' },
  { name: 'settings', path: '/settings', icon: 'settings' },
];

export function destinationsFor(role: Role): Destination[] {
  return DESTINATIONS.filter((destination) => !destination.adminOnly || role === 'admin');
}

export function isWithin({ path, holds = [] }: Destination, pathname: string): boolean {
  const folder = pathname.split('/')[1] ?? '';
  return path === `/${folder}` || holds.includes(folder);
}
