import { CALLERS } from './scene';

const FAMILY = ['guardian', 'coachGuardian'];
const AROUND_CHILD = [...FAMILY, 'coach', 'admin'];
const SQUAD = [...AROUND_CHILD, 'squadGuardian'];
const AROUND_TEAMMATE = ['squadGuardian', 'coach', 'admin'];
const OTHER_SQUAD = ['otherGuardian', 'otherCoach', 'coachGuardian', 'admin'];

/** Columns that no answer carries, whoever asks. */
export const PRIVATE_FIELD = /"(hash|\w+Hash|sealed\w*|networkKey|offeredTo)":/;

/** Values from the scene, each with the only callers whose answers may hold it, in any field of any route. */
export function secretsOf(s): [what: string, value: string, readers: string[]][] {
  const members = CALLERS.filter((name) => name !== 'nobody');
  return [
    ...members.map((name): [string, string, string[]] => [
      `the email of ${name}`,
      s[name].email,
      name === 'suspended' ? ['admin'] : [name, 'admin'],
    ]),
    ['the child’s name', s.maya.firstName, AROUND_CHILD],
    ['the child’s id', s.maya.id, AROUND_CHILD],
    ['the guardian’s name', s.guardian.displayName, AROUND_CHILD],
    ['the guardian’s id', s.guardian.id, AROUND_CHILD],
    ['a teammate’s name', s.zoe.firstName, AROUND_TEAMMATE],
    ['a teammate’s id', s.zoe.id, AROUND_TEAMMATE],
    ['a teammate’s guardian', s.squadGuardian.displayName, AROUND_TEAMMATE],
    ['a child of another squad', s.callum.firstName, OTHER_SQUAD],
    ['a guardian of another squad', s.otherGuardian.displayName, OTHER_SQUAD],
    ['the post', s.post.body, SQUAD],
    ['the unapproved image', s.pendingImage.id, ['coach', 'admin']],
    ['the event', s.event.title, SQUAD],
    ['the answer to the event', s.rsvp.id, AROUND_CHILD],
    ['the session', s.session.title, SQUAD],
    ['the booking', s.booking.id, [...FAMILY, 'admin']],
    ['the shared note', s.drafts.note.body, AROUND_CHILD],
    ['the note’s earlier version', 'Words since corrected', ['admin']],
    ['the draft', s.draft.body, ['coach']],
    ['the conversation', s.thread.id, ['guardian', 'coach', 'admin']],
    ['the message', s.message.text, ['guardian', 'coach', 'admin']],
    ['the removed message', 'Words since removed', ['admin']],
    ['the report', s.report.reason, ['admin']],
  ];
}
