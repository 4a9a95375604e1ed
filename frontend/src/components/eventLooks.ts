import type { EventKind, RsvpAnswer } from '@academy/contract/events';
import type { Glyph } from './Icon';
import type { Tone } from './theme';

interface Look {
  icon: Glyph;
  tone: Tone;
}

export type Standing = RsvpAnswer | 'unanswered';

export const KIND_ICONS: Record<EventKind, Glyph> = { training: 'activity', match: 'flag', tournament: 'award' };

export const ANSWER_LOOKS: Record<Standing, Look> = {
  going: { icon: 'check', tone: 'good' },
  not_going: { icon: 'x', tone: 'bad' },
  unanswered: { icon: 'help-circle', tone: 'caution' },
};
